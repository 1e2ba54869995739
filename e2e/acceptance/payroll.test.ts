import { expect, test } from '../support/fixtures';
import {
  approveLines,
  createBackdatedLine,
  readSharedRows,
  seedClosedShifts,
  seedLargeMonth,
  selectPeriod,
} from '../support/timesheets';

test('approves and exports 1,700 lines with 20 decisions and 5 taps', async ({
  agency,
  openPhone,
}) => {
  test.slow();
  await seedLargeMonth(agency);
  const phone = await openPhone(agency.owner);
  await phone.openTab('Timesheets');

  await test.step('taps 1 and 2', () => selectPeriod(phone, 'Last month'));
  await test.step('20 decisions', async () => {
    for (let remainingCount = 20; remainingCount > 0; remainingCount -= 1) {
      await phone.getButton(`Needs review · ${remainingCount}`).waitFor();
      await phone
        .getButton(/^Worker 10 .* Late$/)
        .first()
        .click();
      await phone.pressButton('Approve');
    }
  });
  await test.step('taps 3 to 5', async () => {
    await phone.pressButton('Approve 1,680 with no flags');
    await phone.answerDialog('Approve');
    await expect(phone.getByRole('progressbar', 'Approving')).toBeVisible();
    await phone.getButton('Export payroll summary').click({ timeout: 120_000 });
  });

  expect(await readSharedRows(phone)).toEqual(
    Array(85).fill(expect.stringMatching(/^Worker \d+,,9620,0,9620,160\.33$/)),
  );
});

test('leads from an earlier draft and a blocked summary to the draft', async ({
  agency,
  openPhone,
}) => {
  await seedClosedShifts(agency, [{ localStart: '2026-12-22T09:00' }]);
  const phone = await openPhone(agency.owner);
  await phone.openTab('Timesheets');

  await expect(phone.getText('1 line to approve, from Tue 22 Dec.')).toBeVisible();
  await phone.pressButton('Review');
  await phone.pressButton('Export');
  await expect(phone.getText('1 line still to approve')).toBeVisible();
  await expect(phone.getButton(/^Payroll summary/)).toBeHidden();
  await phone.pressButton('Show');

  await expect(phone.getButton('Not approved')).toBeVisible();
  await expect(phone.getButton(/^Amara Obi/)).toBeVisible();
});

test('previews a period that has not ended without closing it', async ({ agency, openPhone }) => {
  await agency.seedLine({ status: 'approved' });
  const phone = await openPhone(agency.owner);
  await phone.openTab('Timesheets');

  await phone.pressButton('Export');
  await phone.pressButton(/^Site summary/);
  await phone.answerDialog('Export preview');

  expect(await readSharedRows(phone)).toEqual(['Oak House,510,510,0,510,8.50']);
  expect(await agency.readCollection('summaryExports')).toEqual([]);
});

test('pays a shift entered into an exported week in the next payroll', async ({
  agency,
  openPhone,
}) => {
  await approveLines(
    agency,
    await seedClosedShifts(agency, [{ localStart: '2027-01-05T09:00' }, {}]),
  );
  const phone = await openPhone(agency.owner);
  await phone.openTab('Timesheets');
  await phone.pressButton('Previous period');
  await phone.pressButton('Export payroll summary');
  const paidRows = await readSharedRows(phone);

  await createBackdatedLine(agency);
  await phone.pressButton('Next period');
  await phone.pressButton(/^Amara Obi.*Carried over/);
  await expect(phone.getText(/goes into the payroll that covers Mon 11 Jan/)).toBeVisible();
  await phone.pressButton('Approve');
  await phone.pressButton('Previous period');
  await phone.pressButton('Export payroll summary');
  await phone.answerDialog('Export anyway');
  expect(await readSharedRows(phone, 1)).toEqual(paidRows);
  await expect(phone.getByRole('group', 'Payable 8h')).toBeVisible();

  await phone.pressButton('Next period');
  await expect(phone.getByRole('group', 'Payable 11h')).toBeVisible();
  await phone.pressButton('Export');
  await phone.getByRole('switch', 'Close early').click();
  await phone.pressButton(/^Payroll summary/);
  await phone.answerDialog('Close and export');
  expect(await readSharedRows(phone, 2)).toEqual(['Amara Obi,,480,180,660,11.00']);
  expect(await agency.readCollection('summaryExports')).toHaveLength(2);
});
