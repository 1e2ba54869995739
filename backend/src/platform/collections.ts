import type {
  Adjustment,
  Agency,
  AttendanceReport,
  ChainHead,
  ClockEvent,
  Invite,
  Membership,
  Message,
  Shift,
  ShiftNote,
  Site,
  SummaryExport,
  TimeRequest,
  TimesheetLine,
  User,
} from '@dutymark/domain';
import type { CollectionReference, Firestore, Timestamp } from 'firebase-admin/firestore';

import type { Email } from './dependencies';

/** A Firestore TTL policy deletes the document some time after `deleteAt`. */
interface ExpiringDocument {
  deleteAt: Timestamp;
}

/** The document id is the token's hash. */
interface SignInToken extends ExpiringDocument {
  userId: string;
  isPasswordReset: boolean;
  expiresAt: number;
  usedAt: number | null;
}

/** The document id is the email's hash. */
interface ReservedUserId {
  userId: string;
}

interface RateLimit extends ExpiringDocument {
  /** Instant of each use within the current window. */
  usedAt: number[];
}

interface IdempotencyRecord extends ExpiringDocument {
  resultJson: string;
}

/** The email of inbox messages, stored until the job sends it. An email with a token is never stored. */
export interface PendingEmail {
  agencyId: string;
  toUserId: string;
  email: Email;
  attemptCount: number;
  nextAttemptAt: number;
}

function getCollection<Document>(firestore: Firestore, path: string) {
  return firestore.collection(path) as CollectionReference<Document, Document & object>;
}

export function getRootCollections(firestore: Firestore) {
  return {
    users: getCollection<User>(firestore, 'users'),
    agencies: getCollection<Agency>(firestore, 'agencies'),
    invites: getCollection<Invite>(firestore, 'invites'),
    signInTokens: getCollection<SignInToken>(firestore, 'signInTokens'),
    reservedUserIds: getCollection<ReservedUserId>(firestore, 'reservedUserIds'),
    rateLimits: getCollection<RateLimit>(firestore, 'rateLimits'),
    pendingEmails: getCollection<PendingEmail>(firestore, 'pendingEmails'),
  };
}

export function getAgencyCollections(firestore: Firestore, agencyId: string) {
  const path = `agencies/${agencyId}`;
  return {
    memberships: getCollection<Membership>(firestore, `${path}/memberships`),
    sites: getCollection<Site>(firestore, `${path}/sites`),
    shifts: getCollection<Shift>(firestore, `${path}/shifts`),
    clockEvents: getCollection<ClockEvent>(firestore, `${path}/clockEvents`),
    chainHeads: getCollection<ChainHead>(firestore, `${path}/chainHeads`),
    shiftNotes: getCollection<ShiftNote>(firestore, `${path}/shiftNotes`),
    attendanceReports: getCollection<AttendanceReport>(firestore, `${path}/attendanceReports`),
    timesheetLines: getCollection<TimesheetLine>(firestore, `${path}/timesheetLines`),
    adjustments: getCollection<Adjustment>(firestore, `${path}/adjustments`),
    timeRequests: getCollection<TimeRequest>(firestore, `${path}/timeRequests`),
    summaryExports: getCollection<SummaryExport>(firestore, `${path}/summaryExports`),
    messages: getCollection<Message>(firestore, `${path}/messages`),
    idempotencyRecords: getCollection<IdempotencyRecord>(firestore, `${path}/idempotencyRecords`),
  };
}

export type AgencyCollections = ReturnType<typeof getAgencyCollections>;
