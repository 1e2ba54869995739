import { seedChain } from '../../backend/src/audit/testing/seedChain';
import { captureScreen } from '../support/captureScreen';
import { openAuditLog } from '../support/dashboard';
import { expect, test } from '../support/fixtures';

const STAFF_NAMES = [
  'Jon Park',
  'Lena Novak',
  'Maria Fernanda Oyelaran-Featherstonehaugh',
  'Wei Lin',
];

test('audit log', async ({ agency, openPhone }) => {
  const [firstEvent] = await seedChain(agency, 3);
  const members = await Promise.all(STAFF_NAMES.map((name) => agency.seedMember({ name })));
  await Promise.all(members.map((member) => seedChain(agency, 5, member)));
  const phone = await openPhone(agency.owner);
  await openAuditLog(phone);
  const firstRow = phone.getButton(/· record/).first();
  await expect(firstRow).toBeVisible();
  await captureScreen(phone, 'audit-log', { hasSmallVariant: true });

  const lastCall = new Promise((resolve) =>
    phone.page.route(/verifyAuditChain/, (route) =>
      route.request().postData().includes(members.at(-1).userId)
        ? resolve(route)
        : route.continue(),
    ),
  );
  await phone.pressButton('Verify everyone');
  await expect(phone.getText('4 of 6 people checked')).toBeVisible();
  await captureScreen(phone, 'audit-verifying');

  await (await lastCall).continue();
  await expect(phone.getText('Records intact')).toBeVisible();
  await captureScreen(phone, 'audit-intact');

  await phone.page.unrouteAll();
  await agency.collections.clockEvents.doc(firstEvent.id).delete();
  await phone.pressButton('Verify everyone');
  await expect(phone.getText('Records changed')).toBeVisible();
  await captureScreen(phone, 'audit-changed');

  await firstRow.click();
  await phone.getText(/^Nobody can edit this record/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'audit-record');
  await phone.pressButton('Close sheet');

  await phone.pressButton(/^Next/);
  await expect(phone.getText('No clock records')).toBeVisible();
  await captureScreen(phone, 'audit-empty');

  await phone.setState({ isOnline: false });
  await phone.pressButton(/^Previous/);
  await phone.pressButton('Verify everyone');
  await captureScreen(phone, 'audit-stale');
});
