import type { AgencyHandler } from '../platform/handler';
import { awaitBillingResponse } from './awaitBillingResponse';

export const getManageUrl: AgencyHandler<'getManageUrl'> = async (_request, context) => ({
  manageUrl: await awaitBillingResponse(context.billingService.manageUrl(context.agency)),
});
