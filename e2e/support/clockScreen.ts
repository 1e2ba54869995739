import { parseTestTime } from '@dutymark/domain/testing';
import { expect } from '@playwright/test';

import { seedAgency } from './agency';

/** Freezes the phone's own clock at a London `YYYY-MM-DDTHH:mm`. Timers keep running. */
export async function setDeviceTime(phone, localDateTime) {
  await phone.page.evaluate((instant) => {
    Date.now = () => instant;
  }, parseTestTime(localDateTime));
  await phone.returnToForeground();
}

export async function addNote(phone, text) {
  await phone.fillField('Note', text);
  await phone.pressButton('Add note');
  await expect(phone.getField('Note')).toHaveValue('');
}

export async function confirmClockOut(phone) {
  await phone.pressButton('Clock out');
  await phone.answerDialog('Clock out');
}

export function expectWatchCount(phone, expectedCount) {
  return expect.poll(async () => (await phone.getState()).locationWatchCount).toBe(expectedCount);
}

/** Gives the member a shift in a second agency, whose id sorts after a UUID. */
export async function seedOtherAgencyShift({ userId, email }, shiftOverrides = {}) {
  const otherAgency = await seedAgency({ id: 'zenith', name: 'Zenith Security' }, 'example.org');
  await otherAgency.seedMember({ userId, email });
  const site = await otherAgency.seedSite({ name: 'Dock Gate' });
  await otherAgency.seedShift({
    staffUserId: userId,
    siteId: site.id,
    siteName: site.name,
    ...shiftOverrides,
  });
}
