import type { Membership, Role } from '@dutymark/domain';

const ROLE_LABELS: Record<Role, string> = { admin: 'Admin', staff: 'Staff' };

export function formatRole({ isOwner, role }: Pick<Membership, 'isOwner' | 'role'>): string {
  return isOwner ? 'Owner' : ROLE_LABELS[role];
}
