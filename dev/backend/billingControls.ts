import {
  setSubscription,
  subscriptionChangeSchema,
} from '@dutymark/backend/src/billing/setSubscription';
import { getRootCollections } from '@dutymark/backend/src/platform/collections';
import { requireDocument } from '@dutymark/backend/src/platform/documents';
import { onCall, onRequest } from 'firebase-functions/https';

import { renderBillingPage } from '../fakes/server/renderBillingPage';
import { devDependencies } from './devDependencies';

const { billingService, firestore, timeProvider } = devDependencies;

export const billingControls = {
  setDevSubscription: onCall<unknown>(async ({ data }) => {
    const change = subscriptionChangeSchema.parse(data);
    await billingService.setPlan(change.agencyId, null);
    await setSubscription({ firestore, now: await timeProvider.getNow() }, change);
  }),

  setDevBilling: onCall<unknown>(({ data }) => billingService.setBehavior(data)),

  serveDevBillingPage: onRequest(async (request, response) => {
    const { agencyId } = subscriptionChangeSchema.pick({ agencyId: true }).parse(request.query);
    const { agencies } = getRootCollections(firestore);
    const agency = await requireDocument(firestore, agencies.doc(agencyId));
    if (request.method === 'POST') {
      const { status } = subscriptionChangeSchema.pick({ status: true }).parse(request.body);
      await billingService.setPlan(agencyId, { status, tier: agency.planTier });
    }
    response.send(renderBillingPage(agency.name, await billingService.getPlan(agency)));
  }),
};
