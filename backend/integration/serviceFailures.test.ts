import { CALLABLE_SCENARIOS } from './testing/callableScenarios';
import { prepareScenario } from './testing/prepareScenario';

it.each(['clockIn', 'clockOut'])('%s calls no mail, push or billing service', async (name) => {
  const { fixture, sendCall } = await prepareScenario(
    CALLABLE_SCENARIOS.find((scenario) => scenario.name === name),
  );
  const neverSettle = jest.fn(() => new Promise(() => {}));
  Object.assign(fixture.dependencies, {
    mailer: { send: neverSettle },
    pushSender: { send: neverSettle },
    billingService: {
      getPlan: neverSettle,
      startSubscription: neverSettle,
      manageUrl: neverSettle,
    },
  });

  expect(await sendCall()).toBe('accepted');
  expect(neverSettle).not.toHaveBeenCalled();
});
