import { DAY_MS } from '@dutymark/domain';
import { TEST_NOW } from '@dutymark/domain/testing';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { seedPeople } from '../support/staffList';
import { openMember, simulateEmailFailure, submitInvite } from '../support/teamSteps';

const INVITED_FIELDS = { status: 'invited', inviteExpiresAt: TEST_NOW + 5 * DAY_MS };

test('staff list', async ({ agency, openPhone }) => {
  await seedPeople(agency, 12);
  await agency.seedMember({
    ...INVITED_FIELDS,
    name: 'Sam Lee',
    email: 'sam.lee@example.com',
    hasInviteEmailFailed: true,
  });
  await agency.seedMember({
    name: 'Maria de los Ángeles Featherstonehaugh-Cholmondeley',
    email: 'maria.featherstonehaugh-cholmondeley@harbourcare.example.com',
    status: 'invited',
    inviteExpiresAt: TEST_NOW - DAY_MS,
  });
  const phone = await openPhone(agency.owner);
  await phone.openTab('Staff');
  await expect(phone.getText('15 of 20 seats used')).toBeVisible();
  await captureScreen(phone, 'team-list', { hasSmallVariant: true });

  await phone.pressButton('Invited · 2');
  await expect(phone.getText('Not emailed')).toBeVisible();
  await phone.setState({ isOnline: false });
  await captureScreen(phone, 'team-list-stale');
  await phone.setState({ isOnline: true });

  await phone.fillField('Search staff', 'Zebedee');
  await captureScreen(phone, 'team-list-no-matches');

  await openMember(phone, 'Sam Lee');
  await expect(phone.getText('We couldn’t email this invite')).toBeVisible();
  await captureScreen(phone, 'team-member-not-emailed');
  await phone.pressButton('Back');

  await openMember(phone, 'Maria');
  await expect(phone.getButton('Add a shift')).toBeVisible();
  await captureScreen(phone, 'team-member-expired', { hasSmallVariant: true });

  await phone.pressButton('Revoke invite');
  await phone.answerDialog('Revoke invite');
  await expect(phone.getText('Revoked')).toBeVisible();
  await captureScreen(phone, 'team-member-revoked');
});

test('500 staff', async ({ agency, openPhone, server }) => {
  await agency.callAs(agency.owner, 'changeTrialTier', { tier: 'enterprise' });
  await seedPeople(agency, 499);
  const phone = await openPhone(agency.owner);
  await phone.openTab('Staff');
  await expect(phone.getText('500 seats used')).toBeVisible();
  await captureScreen(phone, 'team-list-500');

  await server.setTime('2027-01-27T09:00');
  await expect(phone.getText('Your free trial has ended')).toBeVisible();
  await captureScreen(phone, 'team-list-read-only', { hasSmallVariant: true });
});

test('member', async ({ agency, openPhone }) => {
  const { userId, name } = agency.worker;
  const details = { userId, name, phone: '07700 900123', payrollId: 'P1042' };
  await agency.callAs(agency.owner, 'updateMember', details);
  await agency.clockIn(await agency.createShift({ weekCount: 5 }));
  const phone = await openPhone(agency.owner);
  await openMember(phone, name);
  await expect(phone.getButton('Show 2 more')).toBeVisible();
  await captureScreen(phone, 'team-member', { hasSmallVariant: true });

  await phone.pressButton('Edit details');
  await captureScreen(phone, 'team-member-edit');
  await phone.pressButton('Close sheet');

  await phone.pressButton('Deactivate');
  await captureScreen(phone, 'team-member-deactivate');
  await phone.answerDialog('Deactivate');
  await expect(phone.getText(/^This person is clocked in/)).toBeVisible();
  await captureScreen(phone, 'team-member-clocked-in');
});

test('invite', async ({ agency, openPhone }) => {
  await seedPeople(agency, 19);
  const phone = await openPhone(agency.owner);
  await submitInvite(phone, { name: 'Sam Lee', email: 'sam.lee' });
  await captureScreen(phone, 'team-invite-errors', { hasSmallVariant: true });

  await phone.fillField('Email', 'sam.lee@example.com');
  await phone.pressButton('Send invite');
  await expect(phone.getButton('Upgrade to Medium')).toBeVisible();
  await captureScreen(phone, 'team-invite-upgrade', { hasSmallVariant: true });

  await phone.pressButton('Upgrade to Medium');
  await expect(phone.getText('Invite sent')).toBeVisible();
  await captureScreen(phone, 'team-invite-sent', { hasSmallVariant: true });

  await simulateEmailFailure(phone, 'createInvite');
  await phone.pressButton('Invite another');
  await phone.fillField('Name', 'Jo March');
  await phone.fillField('Email', 'jo.march@example.com');
  await phone.pressButton('Send invite');
  await expect(phone.getText('Invite created')).toBeVisible();
  await captureScreen(phone, 'team-invite-unsent');
});
