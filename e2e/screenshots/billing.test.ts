import { postCallable } from '../../dev/emulatorApi';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { seedPeople } from '../support/staffList';
import { openBilling, submitInvite } from '../support/teamSteps';

test('the owner', async ({ agency, openPhone, server }) => {
  await seedPeople(agency, 16);
  const phone = await openPhone(agency.owner);
  await openBilling(phone);
  await phone.getByRole('radio', /^Medium/).click();
  await captureScreen(phone, 'billing-trial', { hasSmallVariant: true });

  await server.setTime('2027-01-24T09:00');
  await expect(phone.getText('Your free trial ends soon')).toBeVisible();
  await captureScreen(phone, 'billing-trial-ending');

  await postCallable('setDevBilling', { outcome: 'pending' });
  await phone.pressButton('Subscribe to Medium');
  await captureScreen(phone, 'billing-confirmation');
  await phone.answerDialog('Subscribe');
  await expect(phone.getText('Medium plan pending')).toBeVisible();
  await captureScreen(phone, 'billing-pending');

  await server.setTime('2027-02-03T09:00');
  await expect(phone.getText('Payment is overdue')).toBeVisible();
  await captureScreen(phone, 'billing-read-only');

  await postCallable('setDevSubscription', {
    agencyId: agency.id,
    status: 'active',
    tier: 'medium',
  });
  await seedPeople(agency, 17);
  await expect(phone.getText('34 of 50 seats used')).toBeVisible();
  await captureScreen(phone, 'billing-active');

  await phone.page.route('**/refreshPlan', (route) => route.abort());
  await phone.returnToForeground();
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'billing-stale');
});

test('another admin', async ({ agency, openPhone }) => {
  await seedPeople(agency, 19);
  const phone = await openPhone(await agency.seedAccount({ name: 'Dan Webb', role: 'admin' }));
  await submitInvite(phone, { name: 'Sam Lee', email: 'sam.lee@example.com' });
  await expect(phone.getButton('View billing')).toBeVisible();
  await captureScreen(phone, 'billing-admin-upgrade');

  await phone.pressButton('View billing');
  await expect(phone.getByRole('heading', 'Small plan')).toBeVisible();
  await captureScreen(phone, 'billing-admin');
});
