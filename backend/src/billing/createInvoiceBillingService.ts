import { getStoredPlan, PLAN_TIER_LABELS } from '@dutymark/domain';

import type { Mailer } from '../platform/dependencies';
import { renderEmail } from '../platform/renderEmail';
import type { BillingService } from './billingService';

interface InvoiceBillingOptions {
  mailer: Mailer;
  /** The operator's address, which receives plan requests and cancellations. */
  billingEmail: string;
  manageUrl: string;
}

/** Billing without a vendor: the operator invoices each request and then confirms it. */
export function createInvoiceBillingService({
  mailer,
  billingEmail,
  manageUrl,
}: InvoiceBillingOptions): BillingService {
  return {
    getPlan: (agency) => Promise.resolve(getStoredPlan(agency)),
    manageUrl: () => Promise.resolve(manageUrl),
    async startSubscription(agency, tier, ownerEmail) {
      await mailer.send(
        renderEmail({
          to: billingEmail,
          subject: `Plan request from ${agency.name}`,
          heading: `${agency.name} requests the ${PLAN_TIER_LABELS[tier]} plan`,
          paragraphs: [
            `Current plan: ${PLAN_TIER_LABELS[agency.planTier]} (${agency.status}).`,
            `Send the invoice to ${ownerEmail}. Once it is paid, confirm the plan:`,
            `npm run subscription:set -- --project PROJECT_ID --agency ${agency.id} --status active --tier ${tier}`,
          ],
          footer: 'This request replaces any earlier one from the same agency.',
        }),
      );
      return 'pending';
    },
    cancelSubscription: (agency) =>
      mailer.send(
        renderEmail({
          to: billingEmail,
          subject: `Cancellation from ${agency.name}`,
          heading: `${agency.name} has closed`,
          paragraphs: [`The owner deleted their account. Stop invoicing agency ${agency.id}.`],
          footer: 'Its plan is already cancelled in Dutymark. Ignore any open plan request.',
        }),
      ),
  };
}
