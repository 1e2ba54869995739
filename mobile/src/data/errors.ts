import type { RefusalDetails, RefusalReason } from '@dutymark/domain';

type ClientReason =
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'list_too_large'
  | 'invalid_credentials'
  | 'wrong_password'
  | 'too_many_attempts'
  | 'unknown';

export type ErrorReason = RefusalReason | ClientReason;

export interface ErrorDetails extends Omit<RefusalDetails, 'reason'> {
  reason: ErrorReason;
}

/** A failure that the app detects itself; it has the same `details` shape as a refusal. */
export class AppError extends Error {
  readonly details: ErrorDetails;

  constructor(reason: ErrorReason, message: string) {
    super(message);
    this.details = { reason };
  }
}

export const OFFLINE_ERROR = new AppError('offline', 'The device has no network connection.');

const REASONS_BY_FIREBASE_CODE: Record<string, ErrorReason> = {
  'auth/invalid-credential': 'invalid_credentials',
  'auth/user-not-found': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
  'auth/network-request-failed': 'unreachable',
  'auth/requires-recent-login': 'recent_sign_in_required',
  'auth/too-many-requests': 'too_many_attempts',
  'auth/user-token-expired': 'unauthenticated',
  'functions/deadline-exceeded': 'timeout',
  // The Functions SDK reports a network failure as `internal`.
  'functions/internal': 'unreachable',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'unreachable',
  'permission-denied': 'permission_denied',
  unavailable: 'unreachable',
  // Firestore Lite reports a network failure as `unknown`.
  unknown: 'unreachable',
};

/** Classifies any thrown value: a refusal, an `AppError` or a Firebase SDK error. */
export function getErrorDetails(error: unknown): ErrorDetails {
  const { code = '', details } = (error ?? {}) as { code?: string; details?: ErrorDetails };
  return details?.reason ? details : { reason: REASONS_BY_FIREBASE_CODE[code] ?? 'unknown' };
}
