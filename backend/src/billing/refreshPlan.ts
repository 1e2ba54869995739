import { getStoredPlan } from '@dutymark/domain';
import { isEqual } from 'es-toolkit';

import type { AgencyHandler } from '../platform/handler';
import { awaitBillingResponse } from './awaitBillingResponse';
import { setSubscription } from './setSubscription';

/** Stores the billing service's plan, which the owner can change on the hosted billing page. */
export const refreshPlan: AgencyHandler<'refreshPlan'> = async (_request, context) => {
  const { agency, billingService } = context;
  const plan = await awaitBillingResponse(billingService.getPlan(agency));
  if (!isEqual(plan, getStoredPlan(agency))) {
    await setSubscription(context, { agencyId: agency.id, ...plan });
  }
  return plan;
};
