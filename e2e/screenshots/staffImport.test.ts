import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { buildPeople, formatStaffList } from '../support/staffList';
import { previewStaffList, simulateEmailFailure } from '../support/teamSteps';

test('a list with problems', async ({ agency, openPhone }) => {
  const phone = await openPhone(agency.owner);
  await previewStaffList(phone, '');
  await captureScreen(phone, 'import-empty', { hasSmallVariant: true });

  const people = buildPeople(8);
  people[1].email = 'ines.duarte@example';
  people[2].phone = '4.477E+11';
  people[5].name = '';
  await phone.fillField('Staff list', formatStaffList(people));
  await phone.pressButton('Preview');
  await expect(phone.getButton('Invite 6 people')).toBeEnabled();
  await captureScreen(phone, 'import-preview', { hasSmallVariant: true });

  await simulateEmailFailure(phone, 'importStaff');
  await phone.pressButton('Invite 6 people');
  await expect(phone.getText('6 people invited')).toBeVisible();
  await captureScreen(phone, 'import-unsent');
});

test('a list past the seat limit', async ({ agency, openPhone }) => {
  const phone = await openPhone(agency.owner);
  await previewStaffList(phone, formatStaffList(buildPeople(32)));
  await expect(phone.getText('You need 13 more seats')).toBeVisible();
  await captureScreen(phone, 'import-seat-limit', { hasSmallVariant: true });

  const routes = [];
  await phone.page.route('**/importStaff', (route) => routes.push(route) === 1 && route.continue());
  await phone.pressButton('Get more seats');
  await phone.pressButton('Upgrade to Medium');
  await phone.pressButton('Invite 32 people');
  await expect(phone.getText('20 of 32')).toBeVisible();
  await captureScreen(phone, 'import-progress');

  await routes[1].continue();
  await expect(phone.getText('32 people invited')).toBeVisible();
  await captureScreen(phone, 'import-done');
});
