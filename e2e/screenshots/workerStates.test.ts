import { captureScreen } from '../support/captureScreen';
import { addNote, seedOtherAgencyShift } from '../support/clockScreen';
import { LISTEN_URL } from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import { seedShiftAt } from '../support/seedSchedule';

const TAB_PREFIXES = { Shifts: 'my-shifts', Hours: 'hours', Inbox: 'messages-inbox' };

/** Calls `visitScreen` with the screenshot prefix of each data tab and of the Clock screen. */
async function visitWorkerScreens(phone, visitScreen) {
  for (const [tabName, prefix] of Object.entries(TAB_PREFIXES)) {
    await phone.openTab(tabName);
    await visitScreen(prefix);
  }
  await phone.pressButton(/^Open clock/);
  await visitScreen('clock');
  await phone.pressButton('Close');
}

function captureWorkerScreens(phone, expectedText, state, options) {
  return visitWorkerScreens(phone, async (prefix) => {
    await phone.getText(expectedText).waitFor();
    await captureScreen(phone, `${prefix}-${state}`, options);
  });
}

/** Runs in the page. Removes the worker's shifts from the persisted query cache. */
function removeStoredShifts(userId) {
  const storageKey = Object.keys(localStorage).find((key) => key.endsWith(`queryCache:${userId}`));
  const cache = JSON.parse(localStorage[storageKey]);
  const { clientState } = cache;
  clientState.queries = clientState.queries.filter(
    ({ queryKey }) => !queryKey.includes('ownShifts'),
  );
  localStorage[storageKey] = JSON.stringify(cache);
}

test('loading and error', async ({ agency, openPhone }) => {
  const phone = await openPhone(agency.worker);
  await phone.page.waitForFunction(() => JSON.stringify(localStorage).includes('ownShifts'));
  await phone.page.addInitScript(removeStoredShifts, agency.worker.userId);
  await phone.page.route(LISTEN_URL, (route) => route.abort());
  await phone.restartApp();

  await visitWorkerScreens(phone, async (prefix) => {
    await expect(phone.getByRole('progressbar', 'Loading')).toBeVisible();
    await captureScreen(phone, `${prefix}-loading`);
  });
  await captureWorkerScreens(phone, 'Couldn’t load this', 'error');
});

test('unreachable server', async ({ agency, openPhone }) => {
  await agency.clockIn(await agency.createShift());
  const phone = await openPhone(agency.worker);
  await phone.pressButton('Close');
  await visitWorkerScreens(phone, () =>
    phone
      .getText(/Oak House/)
      .first()
      .waitFor(),
  );

  await phone.page.route(LISTEN_URL, (route) => route.abort());
  await phone.setState({ isOnline: false });
  await phone.setState({ isOnline: true });

  await captureWorkerScreens(phone, /^Can’t refresh/, 'unreachable');
});

test('night shift on a 12-hour phone in another time zone', async ({
  agency,
  openPhone,
  server,
}) => {
  const shiftId = await agency.createShift({
    localStart: '2027-01-12T20:00',
    localEnd: '2027-01-13T10:00',
    weekdays: [2, 3, 5],
    weekCount: 4,
  });
  await server.setTime('2027-01-12T19:55');
  await agency.clockIn(shiftId);
  await server.setTime('2027-01-13T06:40');
  const phone = await openPhone(agency.worker, { is24HourClock: false, timezone: 'Europe/Warsaw' });
  await addNote(phone, 'Room 4 slept through the night.');
  await phone.pressButton('Close');
  await captureWorkerScreens(phone, 'Times are in London time', '12-hour', {
    hasSmallVariant: true,
  });

  await agency.clockOut(shiftId);
  await phone.openTab('Shifts');
  await expect(phone.getByRole('heading', 'Earlier today')).toBeVisible();
  await captureScreen(phone, 'my-shifts-after-clock-out');
});

test('open shift in another agency', async ({ agency, openPhone }) => {
  await seedShiftAt(agency, '2027-01-14T22:00', agency.worker, agency.site, {
    instructions: 'Ring the night bell at the side entrance.',
  });
  await seedOtherAgencyShift(agency.worker);
  const phone = await openPhone(agency.worker);
  await expect(phone.getButton('Switch')).toBeVisible();
  await captureScreen(phone, 'my-shifts-other-agency', { hasSmallVariant: true });

  await phone.pressButton('Go to clock');
  await captureScreen(phone, 'clock-other-agency');
});
