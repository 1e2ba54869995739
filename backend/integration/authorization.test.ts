import { agencyCallables } from '@dutymark/domain';
import { difference } from 'es-toolkit';

import { createTestAgency } from '../src/testing/createTestAgency';
import { CALLABLE_SCENARIOS } from './testing/callableScenarios';
import { prepareScenario } from './testing/prepareScenario';

const MEMBER_NAMES = ['owner', 'admin', 'worker', 'colleague'];

it('has a scenario for every agency callable', () => {
  expect(CALLABLE_SCENARIOS.map(({ name }) => name).sort()).toEqual(
    Object.keys(agencyCallables).sort(),
  );
});

describe.each(CALLABLE_SCENARIOS)('$name', (scenario) => {
  let fixture, allowedCaller, sendCall;
  beforeAll(async () => {
    ({ fixture, allowedCaller, sendCall } = await prepareScenario(scenario));
  });

  it.each(scenario.callers)('accepts the %s', async (memberName) => {
    const prepared = await prepareScenario(scenario);

    expect(await prepared.sendCall({ caller: prepared.fixture[memberName] })).toBe('accepted');
  });

  it.each(difference(MEMBER_NAMES, scenario.callers))('refuses the %s', async (memberName) => {
    expect(await sendCall({ caller: fixture[memberName] })).toBe('permission_denied');
  });

  it('refuses a signed-out caller', async () => {
    expect(await sendCall({ caller: null })).toBe('unauthenticated');
  });

  it('refuses another agency’s owner', async () => {
    const { owner } = await createTestAgency({}, fixture.backend);

    expect(await sendCall({ caller: owner })).toBe('permission_denied');
  });

  it('refuses an ID token from before minAuthTime', async () => {
    const caller = { ...allowedCaller, authTime: allowedCaller.minAuthTime - 1 };

    expect(await sendCall({ caller })).toBe('permission_denied');
  });

  it.each(['deactivated', 'invited'])('refuses a member whose status is %s', async (status) => {
    const membership = fixture.collections.memberships.doc(allowedCaller.userId);
    await membership.update({ status });

    const outcome = await sendCall().finally(() => membership.update({ status: 'active' }));

    expect(outcome).toBe('permission_denied');
  });

  it(`is ${scenario.isAllowedWhenReadOnly ? 'allowed' : 'blocked'} in a read-only agency`, async () => {
    const prepared = await prepareScenario(scenario);
    prepared.fixture.setNow(prepared.fixture.agency.trialEndsAt);

    const isBlocked = (await prepared.sendCall()) === 'agency_read_only';

    expect(isBlocked).toBe(!scenario.isAllowedWhenReadOnly);
  });
});
