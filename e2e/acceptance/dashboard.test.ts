import { UNASSIGNED_FIELDS } from '@dutymark/domain/testing';

import { AGGREGATION_URL, buildClockedInFields, seedNamedShift } from '../support/dashboard';
import { expect, test } from '../support/fixtures';

function getGroupHeadings(phone) {
  return phone.getByRole('heading', / · \d+$/);
}

test('moves a shift through its statuses as time passes and the worker clocks', async ({
  agency,
  openPhone,
  server,
}) => {
  const shift = await agency.seedShift();
  const phone = await openPhone(agency.owner);
  await expect(getGroupHeadings(phone)).toHaveText(['Scheduled · 1']);

  await server.setTime('2027-01-12T09:06');
  await expect(getGroupHeadings(phone)).toHaveText(['Late · 1']);
  await expect(phone.getButton('Call Amara Obi')).toBeVisible();
  await expect(phone.getButton('Message Amara Obi')).toBeVisible();

  await agency.clockIn(shift.id);
  await expect(getGroupHeadings(phone)).toHaveText(['Clocked in · 1']);
  await server.setTime('2027-01-12T11:20');
  await expect(phone.getByRole('timer', 'On shift for 134 minutes')).toHaveText(/^2:14:(?!00)/);

  await agency.clockOut(shift.id, { distanceM: 400 });
  await expect(getGroupHeadings(phone)).toHaveText(['Completed · 1']);
  await expect(phone.getButton(/^Amara Obi/)).toContainText('Off-site clock-out');
});

test('lists shifts that overlap today or are clocked in, and rolls over at midnight', async ({
  agency,
  openPhone,
  server,
}) => {
  await Promise.all([
    seedNamedShift(agency, 'Ends at midnight', '11T16:00', '12T00:00'),
    seedNamedShift(agency, 'Two days long', '10T07:00', '12T07:00'),
    seedNamedShift(
      agency,
      'Still clocked in',
      '11T09:00',
      '11T17:00',
      buildClockedInFields('11T09:00'),
    ),
    seedNamedShift(agency, 'Overnight', '12T22:00', '13T06:00'),
    seedNamedShift(agency, 'Starts at midnight', '13T00:00', '13T08:00'),
    seedNamedShift(agency, 'Cancelled', '10:00', '11:00', { status: 'cancelled' }),
  ]);
  const phone = await openPhone(agency.owner);
  const rows = phone.getButton(/Oak House · /);
  await expect(rows).toContainText(['Still clocked in', 'Overnight', 'Two days long']);
  await expect(rows).toHaveCount(3);

  await server.setTime('2027-01-13T00:00');

  await expect(rows).toContainText(['Overnight', 'Still clocked in', 'Starts at midnight']);
  await expect(rows).toHaveCount(3);
});

test('filters by site and by status', async ({ agency, openPhone }) => {
  const elmLodge = {
    siteId: (await agency.seedSite({ name: 'Elm Lodge' })).id,
    siteName: 'Elm Lodge',
  };
  await agency.seedShift(UNASSIGNED_FIELDS);
  await agency.seedShift(elmLodge);
  await seedNamedShift(agency, 'Tom Reyes', '08:00', '16:00', elmLodge);
  const phone = await openPhone(agency.owner);
  await expect(getGroupHeadings(phone)).toHaveText(['Late · 1', 'Unassigned · 1', 'Scheduled · 1']);

  await phone.pressButton('Elm Lodge');
  await expect(getGroupHeadings(phone)).toHaveText(['Late · 1', 'Scheduled · 1']);

  await phone.pressButton('1 late');
  await expect(getGroupHeadings(phone)).toHaveText(['Late · 1']);
});

test('shows attendance reports before and after clock-in', async ({ agency, openPhone }) => {
  const reportFields = { hasAttendanceReport: true };
  await agency.seedShift(reportFields);
  await agency.seedShift({
    ...reportFields,
    ...buildClockedInFields('08:46'),
    staffName: 'Jon Park',
  });

  const phone = await openPhone(agency.owner);

  await expect(phone.getButton(/^Amara Obi/)).toContainText('Says they’re on site');
  await expect(phone.getButton(/^Jon Park/)).toContainText('Reported a clock problem');
});

test('shows "No shifts today." when only another day has shifts', async ({ agency, openPhone }) => {
  await seedNamedShift(agency, 'Amara Obi', '13T09:00', '13T17:00');

  const phone = await openPhone(agency.owner);

  await expect(phone.getText('No shifts today.')).toBeVisible();
});

test('keeps its data under a stale banner while the refetch fails', async ({
  agency,
  openPhone,
}) => {
  await agency.seedShift();
  const phone = await openPhone(agency.owner);
  await expect(phone.getText('Live')).toBeVisible();

  await phone.page.route(AGGREGATION_URL, (route) => route.abort());
  await phone.page.waitForEvent('requestfailed', (request) => AGGREGATION_URL.test(request.url()));
  await expect(phone.getText('Can’t refresh. Last updated just now.')).toBeVisible();
  await expect(phone.getText('Live')).toBeHidden();
  await expect(phone.getButton(/^Amara Obi/)).toBeVisible();

  await phone.page.unroute(AGGREGATION_URL);
  await phone.pressButton('Retry');
  await expect(phone.getText('Live')).toBeVisible();
});

test('refetches every 15 s only while visible, and on a push', async ({
  agency,
  openPhone,
  server,
}) => {
  await seedNamedShift(agency, 'Amara Obi', '08:00', '16:00');
  const phone = await openPhone();
  const { page } = phone;
  let requestCount = 0;
  page.on('request', (request) => (requestCount += Number(AGGREGATION_URL.test(request.url()))));
  const waitForRefetch = (trigger) =>
    Promise.all([page.waitForResponse(AGGREGATION_URL), trigger()]);
  await page.clock.install();
  await waitForRefetch(() => phone.signIn(agency.owner));

  await waitForRefetch(() => page.clock.runFor(15_000));
  await waitForRefetch(server.runJobs);

  await phone.openTab('Staff');
  const visibleRequestCount = requestCount;
  await page.clock.fastForward(20_000);
  await phone.moveToBackground();
  await phone.openTab('Dashboard');
  await page.clock.fastForward(20_000);
  await expect(phone.getText('Live')).toBeVisible();
  expect(requestCount).toBe(visibleRequestCount);
});
