export const INVITE_LIFETIME_DAYS = 7;

export const ROLES = ['staff', 'admin'] as const;
export type Role = (typeof ROLES)[number];
export type MembershipStatus = 'invited' | 'active' | 'deactivated';

export interface Membership {
  /** Equal to `userId`. */
  id: string;
  agencyId: string;
  agencyName: string;
  userId: string;
  role: Role;
  isOwner: boolean;
  status: MembershipStatus;
  name: string;
  email: string;
  phone: string | null;
  payrollId: string | null;
  createdAt: number;
  /** Null until the invite is accepted. */
  acceptedAt: number | null;
  /** Expiry of the current invite; null unless `status` is `invited`. */
  inviteExpiresAt: number | null;
  /** Set if the email of the latest invite was not sent. It applies only while `invited`. */
  hasInviteEmailFailed?: boolean;
  /** Epoch milliseconds. An ID token with an earlier `auth_time` is refused. */
  minAuthTime: number;
  /** Whether an admin receives alerts by email in addition to the inbox. */
  isAlertEmailEnabled: boolean;
}

/** Server-only. One document per invited membership, so a resend replaces `tokenHash`. */
export interface Invite {
  /** `${agencyId}_${userId}` */
  id: string;
  agencyId: string;
  userId: string;
  email: string;
  name: string;
  tokenHash: string;
  expiresAt: number;
  usedAt: number | null;
}

/** Active and invited staff use a seat and can be assigned shifts. */
export function isSchedulable({ role, status }: Pick<Membership, 'role' | 'status'>): boolean {
  return role === 'staff' && status !== 'deactivated';
}

export function hasExpiredInvite({ inviteExpiresAt }: Membership, now: number): boolean {
  return inviteExpiresAt !== null && now >= inviteExpiresAt;
}
