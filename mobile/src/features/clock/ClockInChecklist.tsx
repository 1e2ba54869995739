import {
  calculateDistanceM,
  formatDistance,
  formatTime,
  formatTimeRange,
  getClockInOpensAt,
  isClockInWindowOpen,
  isInsideGeofence,
  isLocationAccurate,
} from '@dutymark/domain';
import { sizes, spacing } from '@dutymark/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { StyleSheet } from 'react-native';

import { useCurrentAgency } from '../../data/currentAgency';
import { useNow } from '../../data/serverTime';
import { Row, RowGroup, Text, useTheme } from '../../ui';
import type { ClockInConditions } from './clockInState';

const RESULT_STYLES = {
  passed: { icon: CircleCheck, tone: 'success', description: 'OK' },
  failed: { icon: CircleAlert, tone: 'warning', description: 'needs attention' },
  unknown: { icon: CircleDashed, tone: 'neutral', description: 'waiting' },
} as const;

interface Check {
  result: keyof typeof RESULT_STYLES;
  value: string;
}

function buildCheck(isPassed: boolean, value: string): Check {
  return { result: isPassed ? 'passed' : 'failed', value };
}

function getLocationChecks({ geofence, location, access }: ClockInConditions) {
  if (location === null) {
    const value = access === 'granted' ? 'Locating…' : 'Not checked';
    const check: Check = { result: 'unknown', value };
    return { distance: check, accuracy: check };
  }
  if (location.isMocked) {
    const check = buildCheck(false, 'Simulated');
    return { distance: check, accuracy: check };
  }
  const distance = formatDistance(calculateDistanceM(geofence, location));
  const accuracy = location.accuracyM > 0 ? `±${formatDistance(location.accuracyM)}` : 'Unknown';
  return {
    distance: buildCheck(isInsideGeofence(geofence, location), `${distance} away`),
    accuracy: buildCheck(isLocationAccurate(location), accuracy),
  };
}

function CheckRow({ label, result, value }: Check & { label: string }) {
  const { colors } = useTheme();
  const { icon: Icon, tone, description } = RESULT_STYLES[result];
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${value}, ${description}`}
      gap="md"
      style={styles.row}
    >
      <Icon size={20} color={colors.tones[tone].text} />
      <Row isFlexible canWrap justify="space-between" style={styles.texts}>
        <Text variant="bodyStrong">{label}</Text>
        <Text tone="muted">{value}</Text>
      </Row>
    </Row>
  );
}

export function ClockInChecklist(conditions: ClockInConditions) {
  const { timeFormat } = useCurrentAgency();
  const { shift } = conditions;
  const isOpen = isClockInWindowOpen(shift, useNow());
  const openingTime = formatTime(getClockInOpensAt(shift), timeFormat);
  const { distance, accuracy } = getLocationChecks(conditions);
  return (
    <RowGroup>
      {!conditions.isOnline && <CheckRow label="Connection" result="failed" value="Offline" />}
      <CheckRow label="Distance" {...distance} />
      <CheckRow label="Location accuracy" {...accuracy} />
      <CheckRow
        label={`Shift ${formatTimeRange(shift, timeFormat)}`}
        {...buildCheck(isOpen, `${isOpen ? 'Open since' : 'Opens at'} ${openingTime}`)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { columnGap: spacing.sm },
});
