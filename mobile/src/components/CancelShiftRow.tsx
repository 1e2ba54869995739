import { formatShiftSummary, type SeriesScope, type Shift } from '@dutymark/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { ActivityIndicator } from 'react-native';

import { useCurrentAgency } from '../data/currentAgency';
import { useAction } from '../data/useAction';
import { useCallable } from '../data/useCallable';
import { showShiftChangeResult } from '../store/contactPrompt';
import { requestConfirmation } from '../store/overlays';
import { IconTile, ListRow, useTheme } from '../ui';

const SCOPE_CONTENT = {
  single: {
    label: 'Cancel shift',
    icon: CalendarX,
    dialog: {
      title: 'Cancel this shift?',
      confirmLabel: 'Cancel shift',
      cancelLabel: 'Keep shift',
    },
    subjectSuffix: '',
  },
  following: {
    label: 'Cancel this and following',
    icon: CalendarOff,
    dialog: {
      title: 'Cancel this and the following shifts?',
      confirmLabel: 'Cancel shifts',
      cancelLabel: 'Keep shifts',
    },
    subjectSuffix: ' and every later shift in its series',
  },
};

interface CancelShiftRowProps {
  shift: Shift;
  seriesScope: SeriesScope;
  onCancelled: () => void;
}

export function CancelShiftRow({ shift, seriesScope, onCancelled }: CancelShiftRowProps) {
  const { colors } = useTheme();
  const { timeFormat } = useCurrentAgency();
  const cancelShift = useCallable('cancelShift');
  const { label, icon, dialog, subjectSuffix } = SCOPE_CONTENT[seriesScope];

  const { run, isPending } = useAction(async () => {
    const subject = formatShiftSummary(shift, timeFormat) + subjectSuffix;
    const notice = shift.staffName === null ? '' : ` We’ll tell ${shift.staffName}.`;
    const isConfirmed = await requestConfirmation({
      ...dialog,
      message: `${subject} will come off the rota.${notice} This can’t be undone.`,
      isDestructive: true,
    });
    if (isConfirmed) {
      const result = await cancelShift({ shiftId: shift.id, seriesScope });
      onCancelled();
      showShiftChangeResult(result, 'cancelled');
    }
  });

  return (
    <ListRow
      title={label}
      titleTone="danger"
      leading={<IconTile icon={icon} tone="danger" />}
      trailing={isPending && <ActivityIndicator color={colors.tones.danger.text} />}
      onPress={isPending ? undefined : run}
    />
  );
}
