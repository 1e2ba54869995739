import { durationSchema } from './durationSchema';

it.each([
  ['', '', 0],
  ['8', '', 480],
  ['', '90', 90],
  [' 01 ', '05\u00A0', 65],
])('parses hours %j and minutes %j as %d', (hours, minutes, expected) => {
  expect(durationSchema.parse({ hours, minutes })).toBe(expected);
});

it.each([
  ['1.5', 'Use digits only, with no sign or decimal point.'],
  ['-1', 'Use digits only, with no sign or decimal point.'],
  ['61', 'Enter 60h or less.'],
])('rejects hours %j', (hours, message) => {
  expect(durationSchema.safeParse({ hours, minutes: '' }).error.issues).toMatchObject([
    { message },
  ]);
});
