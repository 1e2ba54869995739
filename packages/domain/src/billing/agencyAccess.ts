import { DAY_MS } from '../time';
import type { Agency } from './agency';

export const GRACE_PERIOD_MS = 7 * DAY_MS;

/** Returns the instant from which `agency` is read-only, or null if there is none. */
export function getReadOnlyAt(agency: Agency): number | null {
  switch (agency.status) {
    case 'active':
      return null;
    case 'trial':
      // A plan request that is pending at the trial end counts as `past_due` from then.
      return agency.trialEndsAt + (agency.requestedTier === null ? 0 : GRACE_PERIOD_MS);
    case 'past_due':
      return (agency.pastDueAt ?? 0) + GRACE_PERIOD_MS;
    case 'cancelled':
      return 0;
  }
}

export function isAgencyReadOnly(agency: Agency, now: number): boolean {
  const readOnlyAt = getReadOnlyAt(agency);
  return readOnlyAt !== null && now >= readOnlyAt;
}
