import '../../dev/setEmulatorVariables';

import { randomUUID } from 'node:crypto';

import { buildTestLocation, TEST_DEVICE } from '@dutymark/domain/testing';
import { deburr } from 'es-toolkit';

import { createTestAgency } from '../../backend/src/testing/createTestAgency';
import { createTestBackend } from '../../backend/src/testing/createTestBackend';
import { fetchIdToken, postCallable } from '../../dev/emulatorApi';
import { PROJECT_ID } from '../../dev/environment';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';

const backend = createTestBackend(PROJECT_ID);

/** Extends `createTestAgency` with Auth accounts, and sends every call over HTTP. */
export async function seedAgency(agencyOverrides = {}, emailDomain = 'example.com') {
  const fixture = await createTestAgency(agencyOverrides, backend);

  /** Seeds a membership with an account that has `TEST_PASSWORD`. */
  async function seedAccount(overrides) {
    const email = `${deburr(overrides.name).toLowerCase().replace(/\W+/g, '.').slice(0, 40)}@${emailDomain}`;
    const member = await fixture.seedMember({ ...overrides, email });
    await backend.dependencies.auth.createUser({
      uid: member.userId,
      email,
      password: TEST_PASSWORD,
    });
    return member;
  }

  async function callAs(member, name, data = {}) {
    const { idToken } = await fetchIdToken(member.email, TEST_PASSWORD);
    return postCallable(name, { agencyId: fixture.agency.id, ...data }, idToken);
  }

  const [owner, worker] = await Promise.all([fixture.owner, fixture.worker].map(seedAccount));

  async function recordClockEvent(
    name,
    shiftId,
    { member = worker, distanceM = 80, ...overrides } = {},
  ) {
    const { now } = await postCallable('getServerTime');
    const location = buildTestLocation(distanceM);
    return callAs(member, name, {
      shiftId,
      deviceTime: now,
      location,
      device: TEST_DEVICE,
      ...overrides,
    });
  }

  return {
    ...fixture,
    id: fixture.agency.id,
    owner,
    worker,
    seedAccount,
    callAs,
    /** Returns the first shift id. By default: the worker at Oak House today, 09:00 to 17:30. */
    async createShift(overrides = {}) {
      const { shiftIds } = await callAs(owner, 'createShifts', {
        idempotencyKey: randomUUID(),
        siteId: fixture.site.id,
        staffUserId: worker.userId,
        localStart: '2027-01-12T09:00',
        localEnd: '2027-01-12T17:30',
        ...overrides,
      });
      return shiftIds[0];
    },
    clockIn: (shiftId, options) => recordClockEvent('clockIn', shiftId, options),
    clockOut: (shiftId, options) => recordClockEvent('clockOut', shiftId, options),
  };
}
