import type { Shift } from '@dutymark/domain';

import { AttendanceReportList } from '../../components/AttendanceReportList';
import { LoadError } from '../../components/QueryView';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { ShiftHoursSection } from '../../components/ShiftHoursSection';
import { TimezoneNote } from '../../components/TimezoneNote';
import { combineResults } from '../../data/combineResults';
import { useCurrentAgency } from '../../data/currentAgency';
import { useShiftRecords } from '../../data/shiftRecords';
import { useSites } from '../../data/sites';
import { RowsSkeleton } from '../../ui';
import { AuditTrail } from './AuditTrail';
import { ShiftHeading } from './ShiftHeading';
import { ShiftInformation } from './ShiftInformation';
import { ShiftMapCard } from './ShiftMapCard';

export function ShiftDetailContent({ shift }: { shift: Shift }) {
  const { collections } = useCurrentAgency();
  const site = useSites().data?.find(({ id }) => id === shift.siteId);
  const {
    data: records,
    error,
    refetch,
  } = combineResults({
    events: useShiftRecords(collections.clockEvents, shift.id),
    notes: useShiftRecords(collections.shiftNotes, shift.id),
  });

  function renderAuditTrail() {
    if (records !== undefined) {
      return <AuditTrail shift={shift} {...records} isLive={error === null} />;
    }
    if (shift.clockInAt === null) {
      return null;
    }
    return error ? <LoadError error={error} onRetry={refetch} /> : <RowsSkeleton rowCount={2} />;
  }

  return (
    <>
      <ReadOnlyBanner />
      <ShiftHeading shift={shift} />
      {site && <ShiftMapCard shift={shift} site={site} events={records?.events ?? []} />}
      <AttendanceReportList shift={shift} />
      {renderAuditTrail()}
      <ShiftHoursSection shift={shift} />
      <ShiftInformation shift={shift} site={site} hasNotes={Boolean(records?.notes.length)} />
      <TimezoneNote />
    </>
  );
}
