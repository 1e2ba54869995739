import { createTestAgency } from '../../src/testing/createTestAgency';

/** Resolves with "accepted", the refusal's reason, or the text of an unexpected error. */
export function getOutcome(call) {
  return call.then(
    () => 'accepted',
    (error) => error.details?.reason ?? `internal: ${error.stack}`,
  );
}

/** Seeds an agency for one row of `CALLABLE_SCENARIOS`. */
export async function prepareScenario(
  { name, callers, buildRequest },
  createAgency = createTestAgency,
) {
  const agencyFixture = await createAgency();
  const fixture = {
    ...agencyFixture,
    admin: await agencyFixture.seedMember({ role: 'admin' }),
    colleague: await agencyFixture.seedMember(),
  };
  const request = await buildRequest(fixture);
  const allowedCaller = fixture[callers[0]];
  return {
    fixture,
    request,
    allowedCaller,
    sendCall: ({ caller = allowedCaller, data = request } = {}) =>
      getOutcome(fixture.callAs(caller, name, data)),
  };
}
