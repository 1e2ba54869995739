import type { BillingService } from '@dutymark/backend/src/billing/billingService';
import { getStoredPlan, type Plan } from '@dutymark/domain';
import { delay } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { FUNCTIONS_URL } from '../../environment';

const behaviorSchema = z.object({
  delayMs: z.int().min(0).default(0),
  outcome: z.enum(['active', 'pending', 'refused']).default('active'),
});

interface FakeBillingService extends BillingService {
  /** Sets the delay of every call and the outcome of `startSubscription`. */
  setBehavior(behavior: unknown): Promise<void>;
  /** Sets the result of `getPlan`; with null it returns the agency's stored plan. */
  setPlan(agencyId: string, plan: Plan | null): Promise<void>;
}

export function createFakeBillingService(firestore: Firestore): FakeBillingService {
  const behaviorReference = firestore.doc('devState/billing');
  const subscriptions = firestore.collection('devSubscriptions');

  async function simulateRequest() {
    const { delayMs, outcome } = behaviorSchema.parse((await behaviorReference.get()).data() ?? {});
    await delay(delayMs);
    return outcome;
  }

  async function setPlan(agencyId: string, plan: Plan | null): Promise<void> {
    await subscriptions.doc(agencyId).set({ plan });
  }

  return {
    setPlan,
    async setBehavior(behavior) {
      await behaviorReference.set(behaviorSchema.parse(behavior ?? {}));
    },
    async getPlan(agency) {
      await simulateRequest();
      const subscription = await subscriptions.doc(agency.id).get();
      return (subscription.get('plan') as Plan | null | undefined) ?? getStoredPlan(agency);
    },
    async startSubscription(agency) {
      const outcome = await simulateRequest();
      if (outcome === 'active') {
        await setPlan(agency.id, null);
      }
      return outcome;
    },
    cancelSubscription: (agency) => setPlan(agency.id, null),
    async manageUrl(agency) {
      await simulateRequest();
      return `${FUNCTIONS_URL}/serveDevBillingPage?agencyId=${agency.id}`;
    },
  };
}
