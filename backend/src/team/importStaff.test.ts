import { range } from 'es-toolkit';

import { createTestAgency } from '../testing/createTestAgency';

let fixture;
beforeEach(async () => {
  fixture = await createTestAgency();
});

function importStaff(text, overrides = {}) {
  return fixture.callAs(fixture.owner, 'importStaff', { text, isDryRun: false, ...overrides });
}

function buildStaffList(rowCount) {
  return range(rowCount)
    .map((index) => `Worker ${index}\tworker${index}@example.com`)
    .join('\n');
}

async function readInvitedMembers() {
  return (await fixture.readCollection('memberships')).filter(({ status }) => status === 'invited');
}

it('invites the valid rows and reports the others', async () => {
  const { rows } = await importStaff(
    'Name,Email,Phone,Payroll ID\nBo Chen,bo@,,\nAna Sousa,ANA@example.com,07700 900123,0042',
  );

  expect(rows).toMatchObject([
    { lineNumber: 2, errorReason: 'invalid_email' },
    { lineNumber: 3, errorReason: null },
  ]);
  expect(await readInvitedMembers()).toMatchObject([
    { name: 'Ana Sousa', email: 'ana@example.com', phone: '07700 900123', payrollId: '0042' },
  ]);
});

it('previews a list that exceeds the seat limit and writes nothing', async () => {
  const { rows } = await importStaff(buildStaffList(80), { isDryRun: true });

  expect(rows).toHaveLength(80);
  expect(await readInvitedMembers()).toEqual([]);
});

it('invites nobody when the list exceeds the seat limit', async () => {
  await expect(importStaff(buildStaffList(20))).toBeRefused('seat_limit_reached', { limit: 20 });

  expect(await readInvitedMembers()).toEqual([]);
});

it('invites nobody twice when repeated', async () => {
  await importStaff(buildStaffList(1));

  const { rows } = await importStaff(buildStaffList(1));

  expect(rows).toMatchObject([{ errorReason: 'already_member' }]);
  expect(fixture.emails).toHaveLength(1);
});

it('invites nobody twice when called concurrently', async () => {
  await Promise.all([importStaff(buildStaffList(3)), importStaff(buildStaffList(3))]);

  expect(fixture.emails).toHaveLength(3);
});

it('invites only selectedEmails', async () => {
  await importStaff(buildStaffList(3), { selectedEmails: ['worker1@example.com'] });

  expect(await readInvitedMembers()).toMatchObject([{ name: 'Worker 1' }]);
});

it('invites 500 people in one call', async () => {
  await fixture.callAs(fixture.owner, 'changeTrialTier', { tier: 'enterprise' });

  await importStaff(buildStaffList(500));

  expect(await readInvitedMembers()).toHaveLength(500);
  expect(fixture.emails).toHaveLength(500);
});

it('keeps every invite and stops sending when SMTP is down', async () => {
  const send = jest.fn().mockRejectedValue(new Error('ECONNREFUSED'));
  fixture.dependencies.mailer = { send };

  const { invites } = await importStaff(buildStaffList(12));

  expect(invites.map(({ isEmailSent }) => isEmailSent)).toEqual(Array(12).fill(false));
  expect(await readInvitedMembers()).toHaveLength(12);
  expect(send).toHaveBeenCalledTimes(5);
});
