import type { BillingService } from '@dutymark/backend/src/billing/billingService';
import type { Firestore } from 'firebase-admin/firestore';

// SCAFFOLD
export function createFakeBillingService(firestore: Firestore): BillingService {
  return {
    getPlan: (agency) => Promise.resolve({ status: agency.status, tier: agency.planTier }),
    startSubscription: () => Promise.resolve('active'),
    manageUrl: () => Promise.resolve(firestore.databaseId),
  };
}
