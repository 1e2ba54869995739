import { buildLinkUrl, parseLink } from './links';

const TOKEN = '0123456789abcdef'.repeat(4);
const INVITE_URL = buildLinkUrl('https://links.example.com', 'invite', TOKEN);

it('builds a URL with the token as a query parameter', () => {
  expect(INVITE_URL).toBe(`https://links.example.com/invite?token=${TOKEN}`);
});

it.each([
  ['a web URL', INVITE_URL],
  ['the app scheme', `dutymark://invite?token=${TOKEN}`],
  ['a trailing slash', `dutymark://invite/?token=${TOKEN}`],
  ['a whole message', `Hi Bo, join Harbour Care: ${INVITE_URL}. It expires in 7 days.`],
  ['a following word of hex letters', `${INVITE_URL} before Friday`],
  ['angle brackets', `<${INVITE_URL}>`],
  ['a wrapped line', `${INVITE_URL.slice(0, 60)}\r\n${INVITE_URL.slice(60)}`],
  ['a zero-width space', `${INVITE_URL.slice(0, 60)}\u200B${INVITE_URL.slice(60)}`],
  ['upper case', INVITE_URL.toUpperCase()],
  ['other parameters', `https://links.example.com/invite?source=mail&token=${TOKEN}&id=1`],
  ['a mail scanner URL', `https://scan.example.com/?url=${encodeURIComponent(INVITE_URL)}&v=2`],
])('parses an invite with %s', (_description, text) => {
  expect(parseLink(text)).toEqual({ type: 'invite', token: TOKEN });
});

it('parses a sign-in link', () => {
  expect(parseLink(`dutymark://sign-in?token=${TOKEN}`)).toEqual({ type: 'sign-in', token: TOKEN });
});

it.each([
  ['empty text', ''],
  ['a truncated token', INVITE_URL.slice(0, -1)],
  ['another path', `https://links.example.com/reset?token=${TOKEN}`],
])('returns null for %s', (_description, text) => {
  expect(parseLink(text)).toBeNull();
});
