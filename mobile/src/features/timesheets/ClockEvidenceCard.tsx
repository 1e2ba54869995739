import { formatTimeOnShift, formatTimeRange, type Shift } from '@dutymark/domain';

import { FlagBadges } from '../../components/ShiftBadges';
import { useCurrentAgency } from '../../data/currentAgency';
import { Card, SectionHeading } from '../../ui';
import { ValueRow } from './ValueRow';

export function ClockEvidenceCard({ shift }: { shift: Shift }) {
  const { timeFormat } = useCurrentAgency();
  const formatClockTime = (instant: number | null) =>
    instant === null ? 'None' : formatTimeOnShift(instant, shift, timeFormat);
  const valuesByLabel = {
    Scheduled: formatTimeRange(shift, timeFormat),
    ...(shift.unpaidBreakMin > 0 && { 'Scheduled break': `${shift.unpaidBreakMin} min, unpaid` }),
    'Clock-in': formatClockTime(shift.clockInAt),
    'Clock-out': formatClockTime(shift.clockOutAt),
  };
  return (
    <>
      <SectionHeading title="On record" />
      <Card gap="xs">
        {Object.entries(valuesByLabel).map(([label, value]) => (
          <ValueRow key={label} label={label} value={value} />
        ))}
        <FlagBadges flags={shift.flags} />
      </Card>
    </>
  );
}
