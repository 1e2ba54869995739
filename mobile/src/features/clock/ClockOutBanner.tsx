import { buildTimesheetLine, formatDuration, type AssignedShift } from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Banner } from '../../ui';

/** Replaces the summary when the next shift's window is already open. */
export function ClockOutBanner({ shift }: { shift: AssignedShift }) {
  const navigation = useNavigation();
  return (
    <Banner
      tone="success"
      icon={CircleCheck}
      title={`Clocked out of ${shift.siteName}`}
      message={`${formatDuration(buildTimesheetLine(shift).verifiedMin)} verified. Your next shift is open.`}
      action={{
        label: 'Details',
        onPress: () => navigation.navigate('ShiftDetail', { shiftId: shift.id }),
      }}
    />
  );
}
