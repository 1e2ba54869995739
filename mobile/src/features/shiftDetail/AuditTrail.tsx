import {
  formatCoordinates,
  formatTimeOnShift,
  formatTimeWithSeconds,
  type ClockEvent,
  type Shift,
  type ShiftNote,
} from '@dutymark/domain';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { ClockEventIcon } from '../../components/ClockEventIcon';
import { ClockEventSheet } from '../../components/ClockEventSheet';
import {
  formatEventEvidence,
  getEventCoordinates,
  getEventStyle,
} from '../../components/clockEventText';
import { TimelineRow } from '../../components/TimelineRow';
import { useSheetItem } from '../../components/useSheetItem';
import { useCurrentAgency } from '../../data/currentAgency';
import { Badge, Banner, IconTile, RowGroup, SectionHeading } from '../../ui';
import { listTrailEntries, type TrailEntry } from './trailEntries';
import { useIntegrityStatus } from './useIntegrityStatus';

const INTEGRITY_BADGES = {
  valid: { label: 'Records intact', tone: 'success', icon: ShieldCheck },
  pending: { label: 'Checking', tone: 'neutral', icon: Shield },
  invalid: { label: 'Records changed', tone: 'danger', icon: ShieldAlert },
} as const;

interface AuditTrailProps {
  shift: Shift;
  events: ClockEvent[];
  notes: ShiftNote[];
  /** False while the data is stale. */
  isLive: boolean;
}

function describeEvent(event: ClockEvent): string {
  const coordinates = getEventCoordinates(event);
  const evidence = formatEventEvidence(event);
  return coordinates ? `${evidence}\n${formatCoordinates(coordinates)}` : evidence;
}

export function AuditTrail({ shift, events, notes, isLive }: AuditTrailProps) {
  const { timeFormat } = useCurrentAgency();
  const integrityStatus = useIntegrityStatus(shift, events, isLive);
  const eventSheet = useSheetItem<ClockEvent>();
  const entries = listTrailEntries(events, notes);
  const hasClockRecords = events.length > 0 || shift.clockInAt !== null;

  if (entries.length === 0 && !hasClockRecords) {
    return null;
  }

  function renderEntry(entry: TrailEntry) {
    return 'note' in entry ? (
      <TimelineRow
        key={entry.note.id}
        leading={<IconTile icon={NotebookPen} tone="neutral" />}
        title="Note"
        time={formatTimeOnShift(entry.time, shift, timeFormat)}
        description={entry.note.text}
      />
    ) : (
      <TimelineRow
        key={entry.event.id}
        leading={<ClockEventIcon event={entry.event} />}
        title={getEventStyle(entry.event).label}
        time={formatTimeOnShift(entry.time, shift, timeFormat, formatTimeWithSeconds)}
        description={describeEvent(entry.event)}
        onPress={() => eventSheet.openSheet(entry.event)}
      />
    );
  }

  return (
    <>
      <SectionHeading
        title="Audit trail"
        detail={hasClockRecords && <Badge {...INTEGRITY_BADGES[integrityStatus]} />}
      />
      {integrityStatus === 'invalid' && (
        <Banner
          tone="danger"
          icon={ShieldAlert}
          message="A clock record of this shift was changed or removed after it was saved. Check these hours before they are paid."
        />
      )}
      {entries.length > 0 && <RowGroup>{entries.map(renderEntry)}</RowGroup>}
      {eventSheet.item && (
        <ClockEventSheet
          event={eventSheet.item}
          staffName={shift.staffName ?? undefined}
          {...eventSheet.sheetProps}
        />
      )}
    </>
  );
}
