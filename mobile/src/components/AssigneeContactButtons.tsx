import type { Shift } from '@dutymark/domain';

import { useMember } from '../data/useMember';
import { ContactButtons } from './ContactButtons';

/** Only admins can read the assignee's membership. */
export function AssigneeContactButtons({ shift }: { shift: Shift }) {
  const { data: member } = useMember(shift.staffUserId);
  return member && <ContactButtons member={member} />;
}
