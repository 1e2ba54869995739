import { formatTimeWithSeconds, type ClockEvent } from '@dutymark/domain';

import { ClockEventIcon } from '../../components/ClockEventIcon';
import { formatEventEvidence, getEventStyle } from '../../components/clockEventText';
import { TimelineRow } from '../../components/TimelineRow';
import { useCurrentAgency } from '../../data/currentAgency';

interface AuditEventRowProps {
  event: ClockEvent;
  staffName: string;
  onPress: () => void;
}

export function AuditEventRow({ event, staffName, onPress }: AuditEventRowProps) {
  const { timeFormat } = useCurrentAgency();
  return (
    <TimelineRow
      leading={<ClockEventIcon event={event} />}
      title={staffName}
      time={formatTimeWithSeconds(event.serverTime, timeFormat)}
      description={`${getEventStyle(event).label} · record ${event.sequence}\n${formatEventEvidence(event)}`}
      onPress={onPress}
    />
  );
}
