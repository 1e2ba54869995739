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
  ['a daily rate limit', { details: { reason: 'rate_limited', limit: 3 } }, '3 times a day'],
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

it.each([
  [366, 'An export covers up to 366 days.'],
  [50_000, 'An export holds up to 50,000 lines.'],
  [31_000_000, 'This file would be over the 31 MB limit for an export.'],
])('names the exceeded export limit %d', (limit, expectedText) => {
  expect(getErrorMessage({ details: { reason: 'export_too_large', limit } })).toContain(
    expectedText,
  );
});
