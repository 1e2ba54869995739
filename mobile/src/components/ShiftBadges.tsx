import { SHIFT_FLAG_LABELS, type ShiftFlag, type ShiftStatus } from '@dutymark/domain';
import { spacing, type Tone } from '@dutymark/theme';
import { upperFirst } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Row } from '../ui';

export const SHIFT_STATUS_STYLES: Record<ShiftStatus, { label: string; tone: Tone }> = {
  scheduled: { label: 'Scheduled', tone: 'info' },
  late: { label: 'Late', tone: 'warning' },
  clocked_in: { label: 'Clocked in', tone: 'success' },
  completed: { label: 'Completed', tone: 'neutral' },
  missed: { label: 'Missed', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

const FLAG_ICONS: Record<ShiftFlag, LucideIcon> = {
  late: ClockAlert,
  missed: CircleX,
  duration_mismatch: Hourglass,
  off_site_clock_out: MapPinOff,
  unverified_clock_out: LocateOff,
  auto_clock_out: TimerOff,
  clock_drift: Smartphone,
};

export function ShiftStatusBadge({ status }: { status: ShiftStatus }) {
  return <Badge {...SHIFT_STATUS_STYLES[status]} />;
}

/** A wrapping row of flags followed by `children`; it renders nothing when both are empty. */
export function FlagBadges({ flags, children }: { flags: ShiftFlag[]; children?: ReactNode }) {
  if (flags.length === 0 && !children) {
    return null;
  }
  return (
    <Row gap="xs" canWrap style={styles.badges}>
      {flags.map((flag) => (
        <Badge
          key={flag}
          label={upperFirst(SHIFT_FLAG_LABELS[flag])}
          icon={FLAG_ICONS[flag]}
          tone={flag === 'missed' ? 'danger' : 'warning'}
        />
      ))}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: spacing.sm } });
