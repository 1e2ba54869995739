import { rangeRight } from 'es-toolkit';

import { selectNewMessages } from './selectNewMessages';

function buildMessage(sentAt, topic = 'announcement') {
  return { id: `message-${sentAt}`, sentAt, topic };
}

it('selects a message that the previous page lacks', () => {
  expect(selectNewMessages([buildMessage(1)], [buildMessage(2), buildMessage(1)])).toEqual([
    buildMessage(2),
  ]);
});

it('omits an older message that enters the page', () => {
  expect(selectNewMessages([buildMessage(2)], [buildMessage(1)])).toEqual([]);
});

it('omits a reminder that has a local trigger', () => {
  expect(selectNewMessages([], [buildMessage(1, 'shift_reminder')])).toEqual([]);
});

it('selects only the newest five of a burst', () => {
  const burst = rangeRight(20).map((sentAt) => buildMessage(sentAt));

  expect(selectNewMessages([], burst).map(({ sentAt }) => sentAt)).toEqual([19, 18, 17, 16, 15]);
});
