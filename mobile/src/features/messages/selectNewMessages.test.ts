import { rangeRight } from 'es-toolkit';

import { selectNewMessages } from './selectNewMessages';

function buildMessage(sentAt, topic = 'announcement') {
  return { id: `message-${sentAt}`, sentAt, topic };
}

it('selects a message that the previous page lacks', () => {
  expect(selectNewMessages([buildMessage(1)], [buildMessage(2), buildMessage(1)], true)).toEqual([
    buildMessage(2),
  ]);
});

it('omits an older message that enters the page', () => {
  expect(selectNewMessages([buildMessage(2)], [buildMessage(1)], true)).toEqual([]);
});

it('selects a reminder whose local trigger is inexact', () => {
  expect(selectNewMessages([], [buildMessage(1, 'shift_reminder')], false)).toHaveLength(1);
});

it('omits a reminder whose local trigger is exact', () => {
  expect(selectNewMessages([], [buildMessage(1, 'shift_reminder')], true)).toEqual([]);
});

it('selects only the newest five of a burst', () => {
  const burst = rangeRight(20).map((sentAt) => buildMessage(sentAt));

  expect(selectNewMessages([], burst, true).map(({ sentAt }) => sentAt)).toEqual([
    19, 18, 17, 16, 15,
  ]);
});
