import { isAssigned, type Shift } from '@dutymark/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { Avatar, IconTile } from '../ui';

export function AssigneeAvatar({ shift }: { shift: Shift }) {
  return isAssigned(shift) ? (
    <Avatar name={shift.staffName} />
  ) : (
    <IconTile icon={UserPlus} tone="warning" />
  );
}
