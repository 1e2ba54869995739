import {
  formatLocalDate,
  formatShiftSummary,
  getLocalDate,
  hasAttendance,
  type Shift,
} from '@dutymark/domain';
import { groupBy } from 'es-toolkit';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { AssigneeAvatar } from '../../components/AssigneeAvatar';
import { QueryView } from '../../components/QueryView';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useCurrentAgency } from '../../data/currentAgency';
import { useOwnShifts } from '../../data/ownShifts';
import { useShift } from '../../data/shifts';
import type { ScreenProps } from '../../routes';
import { EmptyState, GroupedList, ListRow, NavigationBar, RowGroup, Screen, Text } from '../../ui';
import { NoteComposer } from './NoteComposer';
import type { NoteEntry } from './noteEntries';
import { NoteRow } from './NoteRow';
import { useIsReportPending } from './useAttendanceReport';
import { useNoteEntries } from './useNoteEntries';

function groupByDate(entries: NoteEntry[], timezone: string) {
  const entriesByDate = groupBy(entries, ({ displayTime }) => getLocalDate(displayTime, timezone));
  return Object.entries(entriesByDate).map(([date, items]) => ({
    key: date,
    title: formatLocalDate(date, 'long'),
    items,
  }));
}

/** Returns the shift if it is one of the user's recent shifts and accepts notes. */
function useWritableShift(shiftId: string): Shift | undefined {
  const shift = useOwnShifts().data?.find(({ id }) => id === shiftId);
  const isReportPending = useIsReportPending(shiftId, 'in');
  return shift && (hasAttendance(shift) || isReportPending) ? shift : undefined;
}

export function NotesScreen({ route }: ScreenProps<'Notes'>) {
  const { shiftId } = route.params;
  const { agency, timeFormat } = useCurrentAgency();
  const { entries, notesResult } = useNoteEntries(shiftId);
  const writableShift = useWritableShift(shiftId);
  const shift = useShift(shiftId).data ?? writableShift;

  const header = shift && (
    <>
      <RowGroup>
        <ListRow
          title={shift.staffName ?? 'Unassigned'}
          subtitle={formatShiftSummary(shift, timeFormat)}
          leading={<AssigneeAvatar shift={shift} />}
        />
      </RowGroup>
      {writableShift && <NoteComposer shift={writableShift} title="New note" />}
    </>
  );
  const emptyState = notesResult.data && (
    <EmptyState
      icon={NotebookPen}
      title="No notes yet"
      message="Notes from this shift appear here with their times. Once added, they can’t be changed."
    />
  );
  const list = (
    <GroupedList
      header={header}
      sections={groupByDate(entries, agency.timezone)}
      renderItem={(entry) => <NoteRow entry={entry} />}
      emptyState={emptyState}
      footer={
        writableShift && notesResult.error ? (
          <Text variant="caption" tone="muted" align="center">
            This list may be incomplete until you’re connected.
          </Text>
        ) : (
          <TimezoneNote />
        )
      }
      onRefresh={notesResult.refetch}
    />
  );

  return (
    <Screen header={<NavigationBar title="Notes" />}>
      {/* The author must be able to write offline, when the stored notes cannot load. */}
      {writableShift ? list : <QueryView result={notesResult}>{() => list}</QueryView>}
    </Screen>
  );
}
