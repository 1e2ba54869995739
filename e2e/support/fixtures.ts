import { parseTestTime } from '@dutymark/domain/testing';
import { test as baseTest, expect } from '@playwright/test';

import { deleteEmulatorData, postCallable } from '../../dev/emulatorApi';
import { PROJECT_ID } from '../../dev/environment';
import { listUndeclaredIndexes } from '../../dev/testing/listUndeclaredIndexes';
import { seedAgency } from './agency';
import { createPhone } from './phone';

const START_TIME = '2027-01-12T08:50';

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  openPhones: ({}, use) => use([]),

  /** Empties Firestore and Auth, and freezes server time at Tuesday 12 January 2027, 08:50 in London. */
  server: [
    async ({ openPhones }, use) => {
      const server = {
        /** Moves server time to a London `YYYY-MM-DDTHH:mm`; each open app measures it again. */
        async setTime(localDateTime) {
          await postCallable('setDevClock', { now: parseTestTime(localDateTime) });
          await Promise.all(openPhones.map((phone) => phone.returnToForeground()));
        },
        runJobs: () => postCallable('runDevJobs'),
        listDeliveries: () => postCallable('listDevDeliveries'),
      };
      // Deletion fails while a call from the previous test holds a lock.
      await expect(deleteEmulatorData).toPass();
      await server.setTime(START_TIME);
      await use(server);
      await postCallable('setDevClock', { now: null });
      expect(await listUndeclaredIndexes(PROJECT_ID)).toEqual([]);
    },
    { auto: true },
  ],

  /** Harbour Care on a trial, with the owner Priya Nair, the worker Amara Obi and Oak House. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  agency: async ({}, use) => use(await seedAgency()),

  /** `openPhone(member?, phoneState?)` starts the app on a new phone, signed in as `member`. */
  openPhone: async ({ browser, openPhones }, use) => {
    await use(async (member = null, phoneState = {}) => {
      const phone = await createPhone(browser, phoneState);
      openPhones.push(phone);
      if (member) {
        await phone.signIn(member);
      }
      return phone;
    });
    await Promise.all(openPhones.map((phone) => phone.close()));
    expect(openPhones.flatMap(({ uncaughtErrors }) => uncaughtErrors)).toEqual([]);
  },
});

export { expect };
