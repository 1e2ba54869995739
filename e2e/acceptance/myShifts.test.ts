import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';

const NIGHT_TIMES = { localStart: '2027-01-13T22:00', localEnd: '2027-01-14T06:00' };

test('follows an assignment, an edit and a cancellation live', async ({ agency, openPhone }) => {
  const phone = await openPhone(agency.worker);
  await expect(phone.getText('No shifts assigned.')).toBeVisible();

  const shiftId = await agency.createShift({ ...NIGHT_TIMES, weekdays: [3, 5] });
  await expect(phone.getText('Tomorrow')).toBeVisible();
  await expect(phone.getText('Ends Sat')).toBeVisible();

  const update = { idempotencyKey: randomUUID(), shiftId, instructions: 'Use the side gate' };
  await agency.callAs(agency.owner, 'updateShift', update);
  await expect(phone.getText('Changed')).toBeVisible();

  await agency.callAs(agency.owner, 'cancelShift', { shiftId, seriesScope: 'following' });
  await expect(phone.getText('No shifts assigned.')).toBeVisible();
});

test('opens directions to the site of the next shift', async ({ agency, openPhone }) => {
  await agency.createShift(NIGHT_TIMES);
  const phone = await openPhone(agency.worker);

  await phone.pressButton('Directions');

  const { openedUrls } = await phone.getState();
  expect(openedUrls).toEqual([expect.stringContaining('51.4621,-2.6018')]);
});
