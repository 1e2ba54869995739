import { expect, test } from '../support/fixtures';
import {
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

test('warns before exporting a summary of a period that has not ended', async ({
  agency,
  openPhone,
}) => {
  await agency.seedLine({ status: 'approved' });
  const phone = await openPhone(agency.owner);
  await phone.openTab('Timesheets');

  await phone.pressButton('Export');
  await phone.pressButton(/^Site summary/);
  await phone.answerDialog('Export anyway');

  expect(await readSharedRows(phone)).toEqual(['Oak House,510,510,0,510,8.50']);
});
