import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  adjustLine,
  approveLines,
  createBackdatedLine,
  requestTime,
  seedClosedShifts,
  seedExportedWeek,
  seedLargeMonth,
  selectPeriod,
} from '../support/timesheets';

const STAFF_NAMES = ['Jon Park', 'Lena Novak', 'Maximiliana Featherstonehaugh-Okonkwo', 'Wei Lin'];
const SITE_NAMES = [
  'Elm Lodge',
  'Riverside Court',
  'St Bartholomew’s Residential and Nursing Home',
];

async function seedLastWeek(agency) {
  const members = await Promise.all(STAFF_NAMES.map((name) => agency.seedMember({ name })));
  const sites = await Promise.all(SITE_NAMES.map((name) => agency.seedSite({ name })));
  const requester = await agency.seedAccount({ name: 'Tom Reyes' });
  const buildEntry = (index, day, overrides) => ({
    member: members[index],
    site: sites[index],
    localStart: `2027-01-0${day}T07:00`,
    ...overrides,
  });
  const [shiftId, , , lineId] = await seedClosedShifts(agency, [
    { member: requester, localStart: '2027-01-09T14:00', flags: ['missed'] },
    buildEntry(0, 5, { verifiedMin: 487, flags: ['off_site_clock_out'] }),
    buildEntry(1, 7, { verifiedMin: 478, flags: ['auto_clock_out'] }),
    ...[4, 6, 8].flatMap((day) =>
      members.map((_, index) => buildEntry(index, day, { verifiedMin: 474 + day + 3 * index })),
    ),
  ]);
  await adjustLine(agency, { lineId, adjustmentMin: 45, reason: 'Stayed for handover' });
  const { startAt, endAt } = await agency.readDocument('shifts', shiftId);
  const claimedTimes = { startAt, endAt, breakMin: 0 };
  const reason = 'My phone died on the bus. I signed the visitors’ book at 14:00.';
  await requestTime(agency, { shiftId, claimedMin: 480, claimedTimes, reason }, requester);
}

let phone;
test.beforeEach(async ({ agency, openPhone }) => {
  phone = await openPhone(agency.owner);
  await phone.openTab('Timesheets');
});

test('review, totals and export', async ({ agency }) => {
  await seedLastWeek(agency);
  await expect(phone.getText(/1 request to answer/)).toBeVisible();
  await captureScreen(phone, 'timesheets-earlier-drafts');
  await phone.pressButton('Review');
  await expect(phone.getText('Asks for 8h')).toBeVisible();
  await captureScreen(phone, 'timesheets-review', { hasSmallVariant: true });

  await phone.pressButton('Export');
  await captureScreen(phone, 'timesheets-export-blocked', { hasSmallVariant: true });
  await phone.pressButton('Show');
  await phone.pressButton('Approve 12 with no flags');
  await captureScreen(phone, 'timesheets-approve-dialog');
  await phone.answerDialog('Approve');
  await expect(phone.getText('12 lines approved')).toBeVisible();
  await captureScreen(phone, 'timesheets-drafts');

  await phone.pressButton('Not approved');
  for (const grouping of ['day', 'worker', 'site']) {
    await phone.getByRole('radio', `By ${grouping}`).click();
    await captureScreen(phone, `timesheets-by-${grouping}`);
  }
  await phone.pressButton('All staff');
  await captureScreen(phone, 'timesheets-staff-filter');
  await phone.getByRole('radio', 'Amara Obi').click();
  await captureScreen(phone, 'timesheets-no-matches');
});

test('time request review', async ({ agency }) => {
  await seedLastWeek(agency);
  await phone.pressButton('Previous period');
  await phone.pressButton(/^Tom Reyes.*Asks for/);
  await expect(phone.getText('0 verified minutes')).toBeVisible();
  await captureScreen(phone, 'timesheets-request', { hasSmallVariant: true });
  await phone.pressButton('Change hours');
  await captureScreen(phone, 'timesheets-request-change');
  await phone.pressButton('Close sheet');
  await phone.pressButton('Decline');
  await captureScreen(phone, 'timesheets-request-decline');
});

test('adjustment and correction', async ({ agency }) => {
  const lineIds = await seedClosedShifts(agency, [{ flags: ['missed'] }]);
  await phone.pressButton(/^Amara Obi/);
  await phone.pressButton('Add adjustment');
  await phone.pressButton('Save adjustment');
  await captureScreen(phone, 'timesheets-adjustment-errors', { hasSmallVariant: true });
  await phone.pressButton('Close sheet');

  await approveLines(agency, lineIds);
  await phone.pressButton('Add correction');
  await phone.fillField('Hours', '8');
  await phone.fillField('Reason', 'Cover arranged by phone');
  await captureScreen(phone, 'timesheets-correction');
  await phone.pressButton('Save correction');
  await phone.getText('Correction').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'timesheets-corrected-shift', { hasSmallVariant: true });
});

test('approval and export of an unfinished period', async ({ agency }) => {
  await seedClosedShifts(agency, [{}]);
  let releaseApproval;
  await phone.page.route('**/approveTimesheetLines', (route) => {
    releaseApproval = () => route.continue();
  });
  await phone.pressButton('Approve 1 with no flags');
  await phone.answerDialog('Approve');
  await expect.poll(() => releaseApproval).toBeDefined();
  await captureScreen(phone, 'timesheets-approving');
  await releaseApproval();

  await phone.pressButton('Preview payroll summary');
  await captureScreen(phone, 'timesheets-early-export-dialog');
  await phone.answerDialog('Cancel');
  await phone.pressButton('Export');
  await phone.getByRole('switch', 'Close early').click();
  await expect(phone.getText('1 line approved')).toBeHidden();
  await captureScreen(phone, 'timesheets-close-early', { hasSmallVariant: true });
  await phone.pressButton(/^Payroll summary/);
  await captureScreen(phone, 'timesheets-close-early-dialog');
  await phone.answerDialog('Cancel');
  await phone.setState({ isOnline: false });
  await phone.pressButton(/^Timesheet CSV/);
  await captureScreen(phone, 'timesheets-export-offline');
});

test('a line added to a closed period', async ({ agency }) => {
  await seedExportedWeek(agency);
  await createBackdatedLine(agency);
  await phone.pressButton(/^Amara Obi.*Carried over/);
  await phone.getText('Entered after it ended').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'timesheets-backdated-shift');
  await phone.pressButton('Approve');
  await expect(phone.getText('From earlier periods')).toBeVisible();
  await captureScreen(phone, 'timesheets-carried-in');
  await phone.pressButton('Previous period');
  await expect(phone.getText('In a later period')).toBeVisible();
  await captureScreen(phone, 'timesheets-carried-out', { hasSmallVariant: true });
  await phone.pressButton('Export payroll summary');
  await captureScreen(phone, 'timesheets-export-warning');
  await phone.answerDialog('Cancel');
  await phone.pressButton('Export');
  await captureScreen(phone, 'timesheets-export-closed', { hasSmallVariant: true });
});

test('an empty period and the period picker', async () => {
  await expect(phone.getText('No hours in this period')).toBeVisible();
  await captureScreen(phone, 'timesheets-empty');
  await phone.pressButton(/^Change period/);
  await captureScreen(phone, 'timesheets-periods');
  await phone.getText('Custom dates').click();
  await phone.pickDate('Last day', '2027-01-05');
  await phone.pressButton('Show period');
  await captureScreen(phone, 'timesheets-custom-period');
  await phone.pressButton('Close sheet');

  await phone.setState({ isOnline: false });
  await captureScreen(phone, 'timesheets-stale');
});

test('large month in a read-only agency', async ({ agency, server }) => {
  await seedLargeMonth(agency);
  await selectPeriod(phone, 'Last month');
  await phone.getButton('Needs review · 20').waitFor();
  await captureScreen(phone, 'timesheets-large-month', { hasSmallVariant: true });
  await server.setTime('2027-01-30T09:00');
  await expect(phone.getButton('Approve 1,680 with no flags')).toBeDisabled();
  await captureScreen(phone, 'timesheets-read-only');
});
