import { buildTestLocation } from '@dutymark/domain/testing';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('report, review and rejection', async ({ agency, openPhone, server }) => {
  await agency.seedShift();
  const location = { ...buildTestLocation(60), accuracyM: 180 };
  const phone = await openPhone(agency.worker, { location });
  await expect(phone.getText('Weak location signal')).toBeVisible();
  await phone.setState({ isOnline: false });
  await phone.pressButton('I’m here but can’t clock in');
  await captureScreen(phone, 'attendance-pending');

  await phone.setState({ isOnline: true });
  await expect(phone.getText('Report sent to your agency')).toBeVisible();
  await captureScreen(phone, 'attendance-sent', { hasSmallVariant: true });

  await server.setTime('2027-01-12T17:35');
  await expect(phone.getButton('Ask now')).toBeVisible();
  await captureScreen(phone, 'attendance-shift-ended');

  const adminPhone = await openPhone(agency.owner);
  await adminPhone.pressButton(/^Amara Obi/);
  await expect(adminPhone.getButton('Reject')).toBeVisible();
  await captureScreen(adminPhone, 'attendance-review', { hasSmallVariant: true });

  await adminPhone.pressButton('Reject');
  await adminPhone.fillField('Reason', 'The home manager says nobody arrived.');
  await captureScreen(adminPhone, 'attendance-reject-sheet');

  await adminPhone.pressButton('Reject report');
  await expect(adminPhone.getText('Rejected by Priya Nair')).toBeVisible();
  await captureScreen(adminPhone, 'attendance-rejected');
});

test('clock-out report', async ({ agency, openPhone, server }) => {
  await agency.clockIn((await agency.seedShift()).id);
  await server.setTime('2027-01-12T17:32');
  const phone = await openPhone(agency.worker);
  await expect(phone.getButton('Clock out')).toBeVisible();
  await phone.setState({ isOnline: false });
  await phone.pressButton('I’ve finished but can’t clock out');
  await expect(phone.getText('Report saved, waiting to send')).toBeVisible();
  await captureScreen(phone, 'attendance-clock-out-pending');
});
