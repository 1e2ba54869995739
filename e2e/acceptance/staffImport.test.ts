import { expect, test } from '../support/fixtures';
import { buildPeople, formatStaffList } from '../support/staffList';
import { previewStaffList } from '../support/teamSteps';

const IMPORT_TIMEOUT_MS = 60_000;

async function listRecipients(server) {
  return (await server.listDeliveries()).emails.map(({ to }) => to).sort();
}

test('invites 80 people from one paste after a tier change', async ({
  agency,
  openPhone,
  server,
}) => {
  const people = buildPeople(80);
  const phone = await openPhone(agency.owner);
  await previewStaffList(phone, formatStaffList(people));
  await expect(phone.getText('You need 61 more seats')).toBeVisible();
  await phone.pressButton('Get more seats');
  await phone.pressButton('Upgrade to Large');
  await phone.pressButton('Invite 80 people');

  await expect(phone.getByRole('progressbar', 'Inviting')).toBeVisible();
  await expect(phone.getText('80 people invited')).toBeVisible({ timeout: IMPORT_TIMEOUT_MS });
  expect(await listRecipients(server)).toEqual(people.map(({ email }) => email).sort());
  expect(await agency.readCollection('memberships')).toContainEqual(
    expect.objectContaining({ ...people[79], status: 'invited' }),
  );
});

test('names the line of each problem and keeps the paste', async ({ agency, openPhone }) => {
  const text = 'Ana Sousa,ana@example.com\nBo Chen,bo.example.com\nAna S,ANA@example.com';
  const phone = await openPhone(agency.owner);
  await previewStaffList(phone, text);

  await expect(phone.getText('Line 2: Email address isn’t valid')).toBeVisible();
  await expect(phone.getText('Line 3: Same email as an earlier line')).toBeVisible();
  await phone.pressButton('Close');
  await phone.answerDialog('Keep editing');
  await phone.pressButton('Edit list');
  await expect(phone.getField('Staff list')).toHaveValue(text);
});

test('returns to a line that was left out and invites it once corrected', async ({
  agency,
  openPhone,
}) => {
  const text = 'Ana Sousa,ana@example.com\nBo Chen,bo@example';
  const phone = await openPhone(agency.owner);
  await previewStaffList(phone, text);
  await phone.pressButton('Invite 1 person');
  await expect(phone.getText(/^1 line was left out/)).toBeVisible();

  await phone.pressButton('Edit list');
  await expect(phone.getField('Staff list')).toHaveValue(text);
  await phone.fillField('Staff list', `${text}.com`);
  await phone.pressButton('Preview');
  await phone.pressButton('Invite 1 person');

  await expect(phone.getText('2 people invited')).toBeVisible();
});

test('resumes after a lost response and invites nobody twice', async ({
  agency,
  openPhone,
  server,
}) => {
  await agency.callAs(agency.owner, 'changeTrialTier', { tier: 'medium' });
  const phone = await openPhone(agency.owner);
  await phone.page.route('**/importStaff', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await previewStaffList(phone, formatStaffList(buildPeople(22)));
  await phone.pressButton('Invite 22 people');
  await phone.pressButton('Invite 2 people');

  await expect(phone.getText('2 people invited')).toBeVisible();
  expect(await listRecipients(server)).toHaveLength(22);
});
