import { optionalPhoneSchema } from './memberFields';

it.each([
  ['07700 900123', '07700 900123'],
  ['\u202A+44 (0)117 496‑0000\u202C', '+44 (0)117 496‑0000'],
  ['  ', null],
  [null, null],
])('parses the phone number %j', (phone, expected) => {
  expect(optionalPhoneSchema.parse(phone)).toBe(expected);
});

it.each(['ask Priya', '123', '*21*07700900123#'])('rejects the phone number %j', (phone) => {
  expect(optionalPhoneSchema.safeParse(phone).success).toBe(false);
});
