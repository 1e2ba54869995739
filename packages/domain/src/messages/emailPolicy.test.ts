import { TEST_NOW } from '../testing';
import { DAY_MS } from '../time';
import { shouldEmailMessage } from './emailPolicy';
import { MESSAGE_KINDS } from './message';

function buildCandidate(topic, earliestStartAt) {
  return { message: { topic, kind: MESSAGE_KINDS[topic], sentAt: TEST_NOW }, earliestStartAt };
}

it.each([
  ['announcement', undefined, true],
  ['adjustment', undefined, true],
  ['shift_change', TEST_NOW + 7 * DAY_MS, true],
  ['shift_change', TEST_NOW + 7 * DAY_MS + 1, false],
  ['shift_offer', TEST_NOW + DAY_MS, true],
  ['shift_reminder', undefined, false],
  ['shift_late', undefined, false],
])(
  'without push, emailing %s with earliestStartAt %s is %s',
  (topic, earliestStartAt, expected) => {
    const recipient = { canReceivePush: false, isAlertEmailEnabled: false };

    expect(shouldEmailMessage(buildCandidate(topic, earliestStartAt), recipient)).toBe(expected);
  },
);

it('does not email a worker who can receive a push', () => {
  const recipient = { canReceivePush: true, isAlertEmailEnabled: true };

  expect(shouldEmailMessage(buildCandidate('announcement'), recipient)).toBe(false);
});

it.each([true, false])(
  'emailing an alert follows isAlertEmailEnabled %s',
  (isAlertEmailEnabled) => {
    const recipient = { canReceivePush: isAlertEmailEnabled, isAlertEmailEnabled };

    expect(shouldEmailMessage(buildCandidate('absence_alert'), recipient)).toBe(
      isAlertEmailEnabled,
    );
  },
);
