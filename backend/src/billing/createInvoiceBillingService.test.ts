import { createTestAgency } from '../testing/createTestAgency';
import { createInvoiceBillingService } from './createInvoiceBillingService';

const manageUrl = 'https://billing.example.com/account';

let fixture;
beforeEach(async () => {
  fixture = await createTestAgency();
  fixture.dependencies.billingService = createInvoiceBillingService({
    mailer: fixture.dependencies.mailer,
    billingEmail: 'billing@example.com',
    manageUrl,
  });
});

const requestPlan = () => fixture.callAs(fixture.owner, 'startSubscription', { tier: 'large' });

it('emails the operator the command that confirms a request', async () => {
  await expect(requestPlan()).resolves.toEqual({ isPending: true });

  expect(fixture.emails).toMatchObject([
    {
      to: 'billing@example.com',
      text: expect.stringContaining(`--agency ${fixture.agency.id} --status active --tier large`),
    },
  ]);
});

it('refuses a request that cannot be emailed', async () => {
  fixture.dependencies.mailer.send = () => Promise.reject(new Error('ECONNREFUSED'));

  await expect(requestPlan()).toBeRefused('billing_refused');
});

it('emails the operator a cancellation', async () => {
  await fixture.dependencies.billingService.cancelSubscription(fixture.agency);

  expect(fixture.emails).toMatchObject([
    {
      to: 'billing@example.com',
      text: expect.stringContaining(`Stop invoicing agency ${fixture.agency.id}`),
    },
  ]);
});

it('returns the configured manageUrl', async () => {
  await expect(fixture.callAs(fixture.owner, 'getManageUrl')).resolves.toEqual({ manageUrl });
});
