import type { Firestore } from 'firebase-admin/firestore';

export function createSettableTimeProvider(firestore: Firestore) {
  const clockReference = firestore.doc('devState/clock');
  return {
    async getNow(): Promise<number> {
      const frozenNow = (await clockReference.get()).get('now') as number | null | undefined;
      return frozenNow ?? Date.now();
    },
    /** Freezes the time at `now`; null restores system time. */
    async setNow(now: number | null): Promise<void> {
      await clockReference.set({ now });
    },
  };
}
