import {
  formatShiftSummary,
  isAssigned,
  isShiftLocked,
  isShiftPending,
  type Shift,
} from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';

import { useCurrentAgency } from '../data/currentAgency';
import { useNowSelector } from '../data/serverTime';
import { Avatar, Banner, IconTile, ListRow, RowGroup, Sheet } from '../ui';
import { AssigneeContactButtons } from './AssigneeContactButtons';
import { AssignShiftSheet, type ShiftSheetProps } from './AssignShiftSheet';
import { CancelShiftRow } from './CancelShiftRow';
import { useSheetItem } from './useSheetItem';

interface ShiftActionsSheetProps extends ShiftSheetProps {
  /** Adds a row that opens Shift detail. */
  hasDetailsLink?: boolean;
}

/** The admin's menu for one shift. */
export function ShiftActionsSheet({
  shift,
  isOpen,
  onClose,
  hasDetailsLink,
}: ShiftActionsSheetProps) {
  const navigation = useNavigation();
  const { timeFormat } = useCurrentAgency();
  const isEditable = useNowSelector((now) => isShiftPending(shift, now));
  const isLocked = useNowSelector((now) => isShiftLocked(shift, now));
  const assignSheet = useSheetItem<Shift>();

  function openAssignSheet(): void {
    onClose();
    assignSheet.openSheet(shift);
  }

  return (
    <>
      <Sheet
        title="Shift"
        subtitle={formatShiftSummary(shift, timeFormat)}
        isOpen={isOpen}
        onClose={onClose}
      >
        {isEditable && isLocked && (
          <Banner
            tone="info"
            icon={Lock}
            message={`${shift.staffName} says they’re on site. To reassign or cancel, first reject that report in the shift’s details.`}
          />
        )}
        <RowGroup>
          {isAssigned(shift) && (
            <ListRow
              title={shift.staffName}
              leading={<Avatar name={shift.staffName} />}
              actions={<AssigneeContactButtons shift={shift} />}
            />
          )}
          {hasDetailsLink && (
            <ListRow
              title="View details"
              leading={<IconTile icon={FileText} tone="neutral" />}
              onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
            />
          )}
          {isEditable && (
            <ListRow
              title="Edit shift"
              leading={<IconTile icon={Pencil} tone="neutral" />}
              onPress={() => navigation.navigate('ShiftForm', { shiftId: shift.id })}
            />
          )}
          {!isLocked && (
            <ListRow
              title={isAssigned(shift) ? 'Reassign or offer' : 'Assign or offer'}
              leading={<IconTile icon={ArrowLeftRight} tone="neutral" />}
              onPress={openAssignSheet}
            />
          )}
          <ListRow
            title="Duplicate"
            leading={<IconTile icon={CopyPlus} tone="neutral" />}
            onPress={() => navigation.navigate('ShiftForm', { duplicateShiftId: shift.id })}
          />
          {!isLocked && <CancelShiftRow shift={shift} seriesScope="single" onCancelled={onClose} />}
          {!isLocked && shift.seriesId !== null && (
            <CancelShiftRow shift={shift} seriesScope="following" onCancelled={onClose} />
          )}
        </RowGroup>
      </Sheet>
      {assignSheet.item && <AssignShiftSheet shift={shift} {...assignSheet.sheetProps} />}
    </>
  );
}
