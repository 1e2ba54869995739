import { DAY_MS, HOUR_MS, LIMITS } from '@dutymark/domain';
import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { getRootCollections } from './collections';
import { readDocuments } from './documents';
import { createRefusal } from './refusal';
import { hashText } from './tokens';

const RATE_LIMITS = {
  inviteEmails: { limit: LIMITS.inviteEmailsPerDay, windowMs: DAY_MS },
  signInLinks: { limit: LIMITS.signInLinksPerHour, windowMs: HOUR_MS },
  registrations: { limit: LIMITS.registrationsPerHour, windowMs: HOUR_MS },
  repeatedAbsenceWithdrawals: { limit: LIMITS.repeatedAbsenceWithdrawalsPerDay, windowMs: DAY_MS },
  planRequests: { limit: LIMITS.planRequestsPerHour, windowMs: HOUR_MS },
};

interface RateLimitUse {
  name: keyof typeof RATE_LIMITS;
  /** The agency id, user id, email or client address that the limit applies to. */
  key: string;
  useCount?: number;
}

/**
 * Records `useCount` uses in a sliding window, or refuses with `rate_limited`.
 * It reads and then writes, so call it after the transaction's other reads.
 */
export async function consumeRateLimit(
  transaction: Transaction,
  { firestore, now }: { firestore: Firestore; now: number },
  { name, key, useCount = 1 }: RateLimitUse,
): Promise<void> {
  const { limit, windowMs } = RATE_LIMITS[name];
  const reference = getRootCollections(firestore).rateLimits.doc(`${name}_${hashText(key)}`);
  const [record] = await readDocuments(transaction, [reference]);
  const usedAt = (record?.usedAt ?? []).filter(
    (instant) => now - windowMs < instant && instant < now + windowMs,
  );
  if (usedAt.length + useCount > limit) {
    throw createRefusal(
      'rate_limited',
      `Rate limit "${name}" allows ${limit} uses in ${windowMs / HOUR_MS} h.`,
      { limit },
    );
  }
  transaction.set(reference, {
    usedAt: [...usedAt, ...Array<number>(useCount).fill(now)],
    deleteAt: Timestamp.fromMillis(now + windowMs),
  });
}
