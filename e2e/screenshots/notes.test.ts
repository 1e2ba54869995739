import { randomUUID } from 'node:crypto';

import { parseTestTime } from '@dutymark/domain/testing';

import { captureScreen } from '../support/captureScreen';
import { addNote } from '../support/clockScreen';
import { expect, test } from '../support/fixtures';

const NOTES = [
  ['09:20', '09:20', 'Handover done. Room 4 needs a GP call before noon.'],
  ['10:05', '10:05', 'Morning medication round complete.'],
  ['11:10', '11:45', 'GP visit booked for 15:00.'],
  [
    '12:40',
    '12:40',
    'Mrs Okafor’s daughter phoned about Saturday. She will collect her at 10:30 and bring her back after tea. Please pack the lunchtime tablets and her walking frame.',
  ],
];

test('note list for the worker and the admin', async ({ agency, openPhone, server }) => {
  const { id: shiftId } = await agency.seedShift();
  await agency.clockIn(shiftId);
  for (const [writtenTime, receivedTime, text] of NOTES) {
    await server.setTime(`2027-01-12T${receivedTime}`);
    const deviceTime = parseTestTime(`2027-01-12T${writtenTime}`);
    await agency.callAs(agency.worker, 'addNote', {
      shiftId,
      clientId: randomUUID(),
      text,
      deviceTime,
    });
  }
  const phone = await openPhone(agency.worker);
  await phone.pressButton('See all 4 notes');
  await expect(phone.getText(/^Handover done/)).toBeVisible();
  await captureScreen(phone, 'notes-list', { hasSmallVariant: true });

  await phone.setState({ isOnline: false });
  await addNote(phone, 'Fire door on the first floor is sticking.');
  await captureScreen(phone, 'notes-offline');

  await phone.fillField('Note', 'A long handover. '.repeat(130));
  await captureScreen(phone, 'notes-too-long');

  const adminPhone = await openPhone(agency.owner);
  await adminPhone.pressButton(/^Amara Obi/);
  await adminPhone.pressButton('Notes');
  await expect(adminPhone.getByRole('heading', 'Tuesday 12 January')).toBeVisible();
  await captureScreen(adminPhone, 'notes-admin');
});

test('empty list and a refused note', async ({ agency, openPhone }) => {
  const shift = await agency.seedShift({ hasAttendanceReport: true });
  const phone = await openPhone(agency.worker);
  await phone.pressButton(/^Shift notes/);
  await expect(phone.getText('No notes yet')).toBeVisible();
  await captureScreen(phone, 'notes-empty');

  await phone.setState({ isOnline: false });
  await addNote(phone, 'Waiting at reception for the keys.');
  await agency.collections.shifts
    .doc(shift.id)
    .update({ hasAttendanceReport: false, status: 'cancelled' });
  await phone.pressButton('Back');
  await phone.setState({ isOnline: true });
  await expect(phone.getText('No shift to clock in to')).toBeVisible();
  await expect(phone.getButton('Discard')).toBeVisible();
  await captureScreen(phone, 'notes-refused');

  const membership = agency.collections.memberships.doc(agency.worker.userId);
  await membership.update({ role: 'admin' });
  await phone.openTab('Agency');
  await phone.pressButton(/^Account/);
  await expect(phone.getText('Waiting at reception for the keys.')).toBeVisible();
  await captureScreen(phone, 'notes-refused-account');

  await membership.update({ status: 'deactivated' });
  await phone.restartApp();
  await expect(phone.getByRole('heading', 'No agency')).toBeVisible();
  await captureScreen(phone, 'notes-refused-no-membership');
});
