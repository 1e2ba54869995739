import { buildPhoneUrl } from './buildPhoneUrl';

it.each([
  ['07700 900123', 'tel:07700900123'],
  ['+1 (415) 555-0132', 'tel:+14155550132'],
  ['+44 (0)117 496 0123', 'tel:+441174960123'],
])('converts %s to %s', (phone, expected) => {
  expect(buildPhoneUrl(phone)).toBe(expected);
});
