import { HOUR_MS } from '@dutymark/domain';
import { TEST_NOW } from '@dutymark/domain/testing';

import { createTestBackend } from '../testing/createTestBackend';
import { consumeRateLimit } from './rateLimits';

let firestore;
beforeEach(async () => {
  firestore = createTestBackend().dependencies.firestore;
  await consumeSignInLinks({ useCount: 5 });
});

function consumeSignInLinks({ now = TEST_NOW, key = 'ana@example.com', useCount = 1 }) {
  return firestore.runTransaction((transaction) =>
    consumeRateLimit(transaction, { firestore, now }, { name: 'signInLinks', key, useCount }),
  );
}

it('refuses a use past the limit and names the limit', async () => {
  await expect(consumeSignInLinks({ now: TEST_NOW + HOUR_MS - 1 })).toBeRefused('rate_limited', {
    limit: 5,
  });
});

it('allows a use once the window has passed', async () => {
  await expect(consumeSignInLinks({ now: TEST_NOW + HOUR_MS })).resolves.toBeUndefined();
});

it('counts each key separately', async () => {
  await expect(consumeSignInLinks({ key: 'bo@example.com' })).resolves.toBeUndefined();
});
