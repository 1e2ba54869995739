import { getErrorMessage } from './errorMessages';

it.each([
  [
    'a refusal with a date',
    { details: { reason: 'shift_overlap', date: '2027-01-19' } },
    'on Tue 19 Jan',
  ],
  [
    'a field refusal',
    { details: { reason: 'invalid_input', fieldMessage: 'Enter a name.' } },
    'Enter a name.',
  ],
  ['wrong credentials', { code: 'auth/invalid-credential' }, 'Ask your agency for an invite.'],
  ['a network failure', { code: 'functions/internal' }, 'Check your connection'],
  [
    'a reason from a newer server',
    { details: { reason: 'future_reason' } },
    'Something went wrong',
  ],
  ['a programming error', new TypeError('x is undefined'), 'Something went wrong'],
])('describes %s', (_description, error, expectedText) => {
  expect(getErrorMessage(error)).toContain(expectedText);
});
