import { randomUUID } from 'node:crypto';

import { UNASSIGNED_FIELDS } from '@dutymark/domain/testing';

import { captureScreen } from '../support/captureScreen';
import { openShiftDetail, parseJanuaryTime, seedNamedShift } from '../support/dashboard';
import { expect, test } from '../support/fixtures';

const DETAILS = {
  instructions: 'Sign in at reception. Handover is in the staff room on the first floor.',
  unpaidBreakMin: 30,
};

function callFromOutbox(agency, name, time, request) {
  const outboxFields = { clientId: randomUUID(), deviceTime: parseJanuaryTime(time) };
  return agency.callAs(agency.worker, name, { ...outboxFields, ...request });
}

async function captureWithText(phone, text, name, options) {
  await expect(phone.getText(text).first()).toBeVisible();
  await captureScreen(phone, `shift-detail-${name}`, options);
}

test('an admin follows a worked shift', async ({ agency, openPhone, server }) => {
  const { id: shiftId } = await agency.seedShift(DETAILS);
  const phone = await openPhone(agency.owner);
  await openShiftDetail(phone);
  await captureWithText(phone, 'Scheduled', 'scheduled');

  const { clockEvent } = await agency.clockIn(shiftId, { distanceM: 96 });
  await server.setTime('2027-01-12T10:31');
  await callFromOutbox(agency, 'addNote', '10:31', {
    shiftId,
    text: 'Side gate lock is stiff. Reported.',
  });
  await captureWithText(phone, 'Note', 'clocked-in');

  await server.setTime('2027-01-12T17:34');
  const location = { lat: 51.4614, lng: -2.5976, accuracyM: 14, isMocked: false };
  await agency.clockOut(shiftId, { location });
  await captureWithText(phone, 'Approve', 'completed', { hasSmallVariant: true });

  await phone.pressButton(/^Clocked out/);
  await captureWithText(phone, 'Server time', 'record', { hasSmallVariant: true });
  await phone.pressButton('Close sheet');

  await agency.collections.clockEvents.doc(clockEvent.id).update({ distanceM: 12 });
  await captureWithText(phone, 'Records changed', 'records-changed');

  await phone.getButton(/^Notes/).scrollIntoViewIfNeeded();
  await captureWithText(phone, 'Payable', 'hours');
});

test('an admin opens shifts that were not worked', async ({ agency, openPhone, server }) => {
  const { id: shiftId } = await agency.seedShift();
  await seedNamedShift(agency, null, '22:00', '13T06:00', UNASSIGNED_FIELDS);
  await seedNamedShift(agency, 'Wei Lin', '18:00', '22:00');
  await callFromOutbox(agency, 'createAttendanceReport', '08:50', {
    shiftId,
    type: 'in',
    cause: 'no_fix',
  });
  await server.setTime('2027-01-12T09:12');
  const phone = await openPhone(agency.owner);
  await openShiftDetail(phone);
  await captureWithText(phone, 'Not verified', 'reported');

  await server.setTime('2027-01-12T17:31');
  await server.runJobs();
  await captureWithText(phone, 'Add adjustment', 'missed');

  await phone.pressButton('Back');
  await openShiftDetail(phone, /^Nobody assigned/);
  await captureWithText(phone, 'Unassigned', 'unassigned');

  await phone.pressButton('Back');
  await server.setTime('2027-01-12T18:10');
  await openShiftDetail(phone, /^Wei Lin/);
  await captureWithText(phone, 'Find cover', 'late', { hasSmallVariant: true });

  await phone.setState({ isOnline: false });
  await captureWithText(phone, /^You’re offline/, 'stale');

  await phone.setState({ isOnline: true });
  await server.setTime('2027-01-27T09:00');
  await captureWithText(phone, 'Your free trial has ended', 'read-only');
});

test('a worker opens an upcoming shift', async ({ agency, openPhone }) => {
  const shift = await seedNamedShift(agency, 'Amara Obi', '14T22:00', '15T06:00', DETAILS);
  const reference = agency.collections.shifts.doc(shift.id);
  const phone = await openPhone(agency.worker, { is24HourClock: false });
  await openShiftDetail(phone, /Oak House/);
  await captureWithText(phone, 'Scheduled', 'worker', { hasSmallVariant: true });

  await reference.update({ status: 'cancelled' });
  await captureWithText(phone, 'Cancelled', 'cancelled');

  await reference.update({ ...UNASSIGNED_FIELDS, status: 'scheduled', isOffered: true });
  await captureWithText(phone, 'Offered', 'offered');

  await reference.update({ isOffered: false });
  await captureWithText(phone, 'Shift no longer available', 'unavailable');
});
