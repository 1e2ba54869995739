import { groupMessagesByDay } from './groupMessagesByDay';

it.each([
  ['2027-01-11T14:00Z', 'Today'],
  ['2027-01-11T13:59Z', 'Yesterday'],
  ['2027-01-08T00:00Z', 'Friday 8 January'],
  ['2026-12-24T00:00Z', '24 December 2026'],
])('on 12 January in Brisbane, a message sent at %s is under "%s"', (sentTime, title) => {
  const message = { sentAt: Date.parse(sentTime) };

  expect(groupMessagesByDay([message], '2027-01-12', 'Australia/Brisbane')).toMatchObject([
    { title, items: [message] },
  ]);
});
