import { formatCsv } from './formatCsv';

it('starts with the UTF-8 byte order mark', () => {
  const bytes = Buffer.from(formatCsv(['Staff'], []));

  expect(bytes.toString('hex', 0, 3)).toBe('efbbbf');
});

it.each([
  ['Şule Öztürk', 'Şule Öztürk'],
  ['Lee, Sam', '"Lee, Sam"'],
  ['said "yes"\nlater', '"said ""yes""\nlater"'],
  ['=agreed cover', "'=agreed cover"],
  ['+44', "'+44"],
  ['-30', "'-30"],
  ['@name', "'@name"],
  ['\tindented', "'\tindented"],
  [-30, '-30'],
  [{ numeric: '-0.50' }, '-0.50'],
])('writes the cell %j as %j', (cell, expected) => {
  expect(formatCsv(['Value'], [[cell]])).toBe(`\uFEFFValue\r\n${expected}\r\n`);
});
