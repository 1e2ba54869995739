import { accountCallables, REFUSAL_CODES } from '@dutymark/domain';
import { cloneDeep } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';

import { createTestBackend } from '../src/testing/createTestBackend';
import { CALLABLE_SCENARIOS } from './testing/callableScenarios';
import { getOutcome, prepareScenario } from './testing/prepareScenario';

const NAMED_OUTCOMES = ['accepted', ...Object.keys(REFUSAL_CODES)];
const OVERSIZED_TEXT = 'a'.repeat(200_001);

const ACCOUNT_REQUESTS = {
  acceptInvite: { token: 'abc', password: 'long-password' },
  deleteAccount: {},
  getInvite: { token: 'abc' },
  getServerTime: {},
  redeemSignInLink: { token: 'abc' },
  registerAgency: {
    agencyName: 'Harbour Care',
    adminName: 'Priya Nair',
    email: 'priya@example.com',
    password: 'long-password',
    timezone: 'Europe/London',
  },
  releasePushToken: { userId: 'user-1', pushToken: 'abc' },
  requestSignInLink: { email: 'priya@example.com', isPasswordReset: false },
};

const invalidValues = fc.oneof(
  fc.constantFrom(null, true, [], {}, [[]], { toString: 1 }, '7'),
  fc.constantFrom(0, -1, 0.5, 1e308, -1e308, 5e-324, 2 ** 53, 2 ** 53 - 1, 1 - 2 ** 53, 8.64e15),
  fc.constantFrom('', ' ', '.', '..', '../users/x', 'a/b', '__proto__', '__name__', 'constructor'),
  fc.constantFrom('\uD800', '\0', 'a'.repeat(1501), '0000-00-00', '9999-12-31T23:59'),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Returns the path and value of every field of `value`, at any depth. */
function listFields(value, path = []) {
  const children = value !== null && typeof value === 'object' ? Object.entries(value) : [];
  return children.flatMap(([key, child]) => [
    { path: [...path, key], value: child },
    ...listFields(child, [...path, key]),
  ]);
}

async function prepareAgencyCall(scenario) {
  const { fixture, request, allowedCaller } = await prepareScenario(scenario);
  return {
    backend: fixture,
    caller: allowedCaller,
    request: { ...request, agencyId: fixture.agency.id },
  };
}

it('has a request for every callable that needs no membership', () => {
  expect(Object.keys(ACCOUNT_REQUESTS)).toEqual(Object.keys(accountCallables).sort());
});

describe.each([
  ...CALLABLE_SCENARIOS.map((scenario) => [scenario.name, () => prepareAgencyCall(scenario)]),
  ...Object.entries(ACCOUNT_REQUESTS).map(([name, request]) => [
    name,
    () => ({ backend: createTestBackend(), caller: null, request }),
  ]),
])('%s', (name, prepareCall) => {
  let backend, caller, request;
  beforeEach(async () => {
    ({ backend, caller, request } = await prepareCall());
  });

  function callWithField(path, value) {
    return getOutcome(backend.call(name, set(cloneDeep({ request }), path, value).request, caller));
  }

  it('gives a named outcome for any value in any field', async () => {
    const fields = fc.constantFrom(...listFields({ request }));
    const property = fc.asyncProperty(fields, invalidValues, async ({ path }, value) => {
      expect(NAMED_OUTCOMES).toContain(await callWithField(path, value));
    });

    await fc.assert(property, { seed: 1, numRuns: 150, endOnFailure: true });
  });

  it('refuses oversized text in every field', async () => {
    for (const { path } of listFields({ request })) {
      expect([path, await callWithField(path, OVERSIZED_TEXT)]).toEqual([path, 'invalid_input']);
    }
  });
});
