import { buildTestShift, TEST_NOW, UNASSIGNED_FIELDS } from '@dutymark/domain/testing';
import { range } from 'es-toolkit';

import { captureScreen } from '../support/captureScreen';
import {
  AGGREGATION_URL,
  buildClockedInFields,
  parseJanuaryTime,
  seedNamedShift,
} from '../support/dashboard';
import { expect, test } from '../support/fixtures';

const ELM_LODGE = { siteId: 'elm', siteName: 'Elm Lodge' };
const RIVERSIDE = { siteId: 'riverside', siteName: 'Riverside Court' };
const LONG_NAME_SITE = {
  siteId: 'long',
  siteName: 'St Bartholomew’s Residential and Nursing Care Home',
};

const SAMPLE_SHIFTS = [
  ['Tom Reyes', '09:00', '17:00', ELM_LODGE],
  ['Ines Duarte', '09:00', '17:00', { hasAttendanceReport: true }],
  ['Amara Obi', '09:00', '17:30', buildClockedInFields('08:56')],
  ['Jon Park', '07:00', '15:00', { ...ELM_LODGE, ...buildClockedInFields('06:57') }],
  ['Lena Novak', '06:00', '14:00', { ...RIVERSIDE, ...buildClockedInFields('05:56') }],
  ['Sami Haddad', '01:00', '09:00', { ...buildClockedInFields('01:20'), flags: ['late'] }],
  ['Wei Lin', '14:00', '22:00'],
  ['Maria Fernanda Oyelaran-Featherstonehaugh', '22:00', '13T06:00', LONG_NAME_SITE],
  [
    'Rosa Bell',
    '11T22:00',
    '06:00',
    {
      status: 'completed',
      clockInAt: parseJanuaryTime('11T21:58'),
      clockOutAt: parseJanuaryTime('06:45'),
      flags: ['duration_mismatch', 'off_site_clock_out', 'clock_drift'],
    },
  ],
  ['Kofi Mensah', '05:00', '08:00', { status: 'missed', flags: ['missed'] }],
];

test('a working day', async ({ agency, openPhone, server }) => {
  await server.setTime('2027-01-12T09:12');
  await Promise.all(SAMPLE_SHIFTS.map((fields) => seedNamedShift(agency, ...fields)));
  const phone = await openPhone(agency.owner);
  await expect(phone.getButton(/^Call/)).toHaveCount(2);
  await captureScreen(phone, 'dashboard-live', { hasSmallVariant: true });

  await seedNamedShift(agency, 'Nadia Rahman', '14:00', '22:00', { hasAbsenceReport: true });
  await seedNamedShift(agency, null, '14:00', '22:00', { ...UNASSIGNED_FIELDS, isOffered: true });
  await expect(phone.getText('Offered to staff')).toBeVisible();
  await captureScreen(phone, 'dashboard-needs-cover', { hasSmallVariant: true });

  await phone.page.route(AGGREGATION_URL, (route) => route.abort());
  await phone.returnToForeground();
  await phone.getText('Tom Reyes').hover();
  await phone.page.mouse.wheel(0, 2000);
  await expect(phone.getText(/^Can’t refresh/)).toBeVisible();
  await captureScreen(phone, 'dashboard-stale');
});

test('a day without shifts', async ({ agency, openPhone }) => {
  await seedNamedShift(agency, 'Amara Obi', '14T09:00', '14T17:00');
  const phone = await openPhone(agency.owner);
  await expect(phone.getText('No shifts today.')).toBeVisible();
  await captureScreen(phone, 'dashboard-empty');

  await agency.rootCollections.agencies.doc(agency.id).update({ trialEndsAt: TEST_NOW });
  await expect(phone.getButton('Plans')).toBeVisible();
  await captureScreen(phone, 'dashboard-read-only');
});

test('1,000 shifts', async ({ agency, openPhone }) => {
  const batch = agency.dependencies.firestore.batch();
  for (const index of range(1000)) {
    const fields = index < 640 ? buildClockedInFields('08:46') : {};
    const shift = buildTestShift({
      id: `shift-${index}`,
      staffName: `Worker ${1000 + index}`,
      ...fields,
    });
    batch.set(agency.collections.shifts.doc(shift.id), shift);
  }
  await batch.commit();
  const phone = await openPhone(agency.owner);
  await expect(phone.getButton('640 clocked in')).toBeVisible();
  await captureScreen(phone, 'dashboard-large');
  expect(await phone.getByRole('timer').count()).toBeLessThan(40);

  await phone.pressButton('0 missed');
  await captureScreen(phone, 'dashboard-no-matches');
});
