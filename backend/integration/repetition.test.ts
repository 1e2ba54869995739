import { countBy } from 'es-toolkit';

import { CALLABLE_SCENARIOS } from './testing/callableScenarios';
import { prepareScenario } from './testing/prepareScenario';
import { readDatabase } from './testing/readDatabase';

/** Describes what calls have changed, without the random ids that differ between agencies. */
async function summarizeEffects({ dependencies }) {
  const documents = Object.entries(await readDatabase(dependencies.firestore));
  return countBy(
    documents,
    ([path, { status, role, isOwner, revision, adjustmentMin, sequence }]) =>
      JSON.stringify([
        path.split('/').at(-2),
        status,
        role,
        isOwner,
        revision,
        adjustmentMin,
        sequence,
      ]),
  );
}

describe.each(CALLABLE_SCENARIOS)('$name, called twice concurrently and then again', (scenario) => {
  let single, repeated, outcomes;
  beforeAll(async () => {
    [single, repeated] = await Promise.all([prepareScenario(scenario), prepareScenario(scenario)]);
    await single.sendCall();
    outcomes = await Promise.all([repeated.sendCall(), repeated.sendCall()]);
    outcomes.push(await repeated.sendCall());
  });

  it('stores what one call stores', async () => {
    expect(await summarizeEffects(repeated.fixture)).toEqual(
      await summarizeEffects(single.fixture),
    );
  });

  it('has no internal error', () => {
    expect(outcomes).not.toContainEqual(expect.stringMatching(/^internal/));
  });

  // Each resendInvite call replaces the token, so each must send the new link.
  if (scenario.name !== 'resendInvite') {
    it('sends the emails of one call', () => {
      expect(repeated.fixture.emails).toHaveLength(single.fixture.emails.length);
    });
  }
});
