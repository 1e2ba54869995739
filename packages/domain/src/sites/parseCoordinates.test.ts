import { parseCoordinates } from './parseCoordinates';

it.each([
  '51.4621, -2.6018',
  ' 51.4621,-2.6018\n',
  '51.4621 -2.6018',
  '(51.4621, -2.6018)',
  '51.46210, −2.60180',
  '51.4621° N, 2.6018° W',
  `51°27'43.6"N 2°36'06.5"W`,
  'geo:51.4621,-2.6018?z=17',
  'geo:0,0?q=51.4621,-2.6018(Oak House)',
  'https://www.google.com/maps/@51.4621,-2.6018,17z',
  'https://www.google.com/maps/place/12,+14+Mill+Lane/@51.4621,-2.6018,17z',
  'https://www.google.com/maps/place/Oak/@51.47,-2.61,17z/data=!3m1!8m2!3d51.4621!4d-2.6018',
  'https://www.google.com/maps/search/?api=1&query=51.4621%2C-2.6018',
  'https://maps.apple.com/?address=14%20Mill%20Lane&ll=51.4621,-2.6018',
  'https://www.openstreetmap.org/?mlat=51.4621&mlon=-2.6018',
])('reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(51.4621, 4),
    lng: expect.closeTo(-2.6018, 4),
  });
});

it('reads a longitude of 0', () => {
  expect(parseCoordinates('51.4779, 0')).toEqual({ lat: 51.4779, lng: 0 });
});

it.each([
  '',
  '14 Mill Lane',
  '12, 14',
  'Flat 2/1, 14 Mill Lane',
  '91.5, 2.0',
  '51.4, 181',
  'https://maps.app.goo.gl/abc123',
])('returns null for %j', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
