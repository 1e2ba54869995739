import { getShiftStatus, HOUR_MS, type Shift } from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';

import { useNow } from '../../data/serverTime';
import { Banner } from '../../ui';

const DISPLAY_DURATION_MS = 4 * HOUR_MS;

/** Leads to a time request when a shift with an attendance report has just ended. */
export function MissedShiftBanner({ shifts }: { shifts: Shift[] }) {
  const navigation = useNavigation();
  const now = useNow();
  const missedShift = shifts.find(
    (shift) =>
      shift.hasAttendanceReport &&
      getShiftStatus(shift, now) === 'missed' &&
      now < shift.endAt + DISPLAY_DURATION_MS,
  );
  if (missedShift === undefined) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={`Your shift at ${missedShift.siteName} ended without a clock-in. Ask for the hours you worked.`}
      action={{
        label: 'Ask now',
        onPress: () => navigation.navigate('TimeRequest', { shiftId: missedShift.id }),
      }}
    />
  );
}
