import { countTrialDaysLeft, DAY_MS, getPlanState, isAgencyReadOnly } from '..';
import { buildTestAgency } from '../testing';

const { trialEndsAt } = buildTestAgency();
const PAST_DUE = { status: 'past_due', pastDueAt: trialEndsAt };
const PLAN_REQUESTED = { requestedTier: 'medium' };

it.each([
  [{}, -3 * DAY_MS - 1, 'trial', false],
  [{}, -3 * DAY_MS, 'trial_ending', false],
  [{}, -1, 'trial_ending', false],
  [{}, 0, 'trial_ended', true],
  [PLAN_REQUESTED, -1, 'trial', false],
  [PLAN_REQUESTED, 0, 'grace_period', false],
  [PLAN_REQUESTED, 7 * DAY_MS, 'grace_period_ended', true],
  [PAST_DUE, 7 * DAY_MS - 1, 'grace_period', false],
  [PAST_DUE, 7 * DAY_MS, 'grace_period_ended', true],
  [{ status: 'active' }, 400 * DAY_MS, 'active', false],
  [{ status: 'cancelled' }, -DAY_MS, 'cancelled', true],
])('gives %j at trialEndsAt + %i ms the state %s', (overrides, offsetMs, state, isReadOnly) => {
  const agency = buildTestAgency(overrides);

  expect(getPlanState(agency, trialEndsAt + offsetMs)).toBe(state);
  expect(isAgencyReadOnly(agency, trialEndsAt + offsetMs)).toBe(isReadOnly);
});

it.each([
  [14 * DAY_MS, 14],
  [13 * DAY_MS + 1, 14],
  [1, 1],
  [-2 * DAY_MS, 0],
])('counts %i remaining ms as %i trial days', (remainingMs, expected) => {
  expect(countTrialDaysLeft(buildTestAgency(), trialEndsAt - remainingMs)).toBe(expected);
});
