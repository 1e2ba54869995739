import {
  countUsedSeats,
  formatCount,
  hasRowProblem,
  isRowInvitable,
  type Membership,
  type StaffListRow,
} from '@dutymark/domain';

import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { useCurrentAgency } from '../../data/currentAgency';
import { Banner, Card, GroupedList, Metric, Row } from '../../ui';
import { ImportRow } from './ImportRow';

const GROUP_NAMES = ['Won’t be invited', 'Ready to invite', 'Already on your list'] as const;

function getGroupName(row: StaffListRow): (typeof GROUP_NAMES)[number] {
  if (isRowInvitable(row)) {
    return 'Ready to invite';
  }
  return hasRowProblem(row) ? 'Won’t be invited' : 'Already on your list';
}

function groupRows(rows: StaffListRow[]) {
  // One line can hold several people, so `lineNumber` is not unique.
  const keyedRows = rows.map((row, index) => ({ ...row, id: String(index) }));
  return GROUP_NAMES.map((key) => {
    const items = keyedRows.filter((row) => getGroupName(row) === key);
    return { key, title: `${key} · ${items.length}`, items };
  });
}

export function ImportPreview({ rows, members }: { rows: StaffListRow[]; members: Membership[] }) {
  const { seatLimit } = useCurrentAgency().agency;
  const inviteCount = rows.filter(isRowInvitable).length;
  const freeSeatCount = (seatLimit ?? Infinity) - countUsedSeats(members);
  const missingSeatCount = inviteCount - freeSeatCount;

  return (
    <GroupedList
      sections={groupRows(rows)}
      renderItem={(row) => <ImportRow row={row} />}
      header={
        <>
          <ReadOnlyBanner />
          <Card>
            <Row gap="md" justify="space-between" canWrap>
              <Metric label="In the list" value={String(rows.length)} />
              <Metric label="Seats needed" value={String(inviteCount)} tone="accent" />
              <Metric
                label="Seats free"
                value={seatLimit === null ? 'No limit' : String(freeSeatCount)}
              />
            </Row>
          </Card>
          {missingSeatCount > 0 && (
            <Banner
              tone="warning"
              title={`You need ${formatCount(missingSeatCount, 'more seat')}`}
              message="Upgrade your plan or shorten the list. What you pasted stays here."
            />
          )}
        </>
      }
    />
  );
}
