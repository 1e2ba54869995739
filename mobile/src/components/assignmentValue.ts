import type { Shift } from '@dutymark/domain';

// The staff picker's value is a user id or one of these. An id cannot contain a colon.
export const OFFERED_VALUE = ':offered';
export const UNASSIGNED_VALUE = ':unassigned';

type Assignment = Pick<Shift, 'staffUserId' | 'isOffered'>;

export function getAssignmentValue({ staffUserId, isOffered }: Assignment): string {
  return staffUserId ?? (isOffered ? OFFERED_VALUE : UNASSIGNED_VALUE);
}

export function parseAssignmentValue(value: string): Assignment {
  const isOffered = value === OFFERED_VALUE;
  return { staffUserId: isOffered || value === UNASSIGNED_VALUE ? null : value, isOffered };
}
