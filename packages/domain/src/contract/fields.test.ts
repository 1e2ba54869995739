import {
  emailSchema,
  idSchema,
  localDateTimeSchema,
  nameSchema,
  reasonSchema,
  timezoneSchema,
} from './fields';

it.each(['Sam.Lee@Example.com', ' sam.lee@example.com\u00A0', '\u200Bsam.lee@example.com\n'])(
  'normalises the email %j',
  (email) => {
    expect(emailSchema.parse(email)).toBe('sam.lee@example.com');
  },
);

it.each(['  Şule   Öztürk ', 'Şule\u00A0Öztürk', 'Şule Öztürk'.normalize('NFD'), 'Şule\nÖztürk'])(
  'normalises the name %j',
  (name) => {
    expect(nameSchema.parse(name)).toBe('Şule Öztürk');
  },
);

it('keeps emoji and line breaks in a reason', () => {
  expect(reasonSchema.parse('Agreed 👍\nby phone')).toBe('Agreed 👍\nby phone');
});

it.each(['', ' \n', '\u200B', '\u200E \u2060'])('rejects the blank reason %j', (reason) => {
  expect(() => reasonSchema.parse(reason)).toThrow('Enter a reason.');
});

it('names the limit of an oversized reason', () => {
  expect(() => reasonSchema.parse('a'.repeat(2001))).toThrow('2,000 characters');
});

it.each(['', '.', '..', 'a/b', '__name__', 'a'.repeat(129)])('rejects the id %j', (id) => {
  expect(idSchema.safeParse(id).success).toBe(false);
});

it.each([
  '2027-02-29T09:00',
  '2027-01-12T24:00',
  '2027-01-12 09:00',
  '2027-01-12T09:00Z',
  '0001-01-01T00:00',
])('rejects the local time %j', (localDateTime) => {
  expect(localDateTimeSchema.safeParse(localDateTime).success).toBe(false);
});

it.each(['London', 'constructor', ''])('rejects the time zone %j', (timezone) => {
  expect(timezoneSchema.safeParse(timezone).success).toBe(false);
});
