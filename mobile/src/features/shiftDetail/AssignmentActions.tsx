import { isAssigned, type Shift } from '@dutymark/domain';
import UserSearch from 'lucide-react-native/icons/user-search';

import { AssigneeContactButtons } from '../../components/AssigneeContactButtons';
import { AssignShiftSheet } from '../../components/AssignShiftSheet';
import { useSheetItem } from '../../components/useSheetItem';
import { Button, Row } from '../../ui';

/** The admin's footer for a shift that is unassigned, or whose assignee is late or absent. */
export function AssignmentActions({ shift }: { shift: Shift }) {
  const assignSheet = useSheetItem<Shift>();
  return (
    <Row gap="sm">
      <AssigneeContactButtons shift={shift} />
      <Button
        label={isAssigned(shift) ? 'Find cover' : 'Assign shift'}
        icon={UserSearch}
        isFlexible
        onPress={() => assignSheet.openSheet(shift)}
      />
      {assignSheet.item && <AssignShiftSheet shift={shift} {...assignSheet.sheetProps} />}
    </Row>
  );
}
