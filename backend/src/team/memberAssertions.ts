import type { Membership } from '@dutymark/domain';

import { createRefusal } from '../platform/refusal';

export function assertNotOwner({ isOwner, userId }: Membership): void {
  if (isOwner) {
    throw createRefusal('member_is_owner', `Member "${userId}" is the billing owner.`);
  }
}

export function assertMemberStatus(
  { status, userId }: Membership,
  expectedStatus: 'active' | 'invited',
): void {
  if (status !== expectedStatus) {
    throw createRefusal(
      expectedStatus === 'active' ? 'member_not_active' : 'member_not_invited',
      `Member "${userId}" has status "${status}"; expected "${expectedStatus}".`,
    );
  }
}
