import { parseStaffList } from './parseStaffList';

const EXPECTED_PEOPLE = [
  { name: 'Ana Sousa', email: 'ana@example.com' },
  { name: 'Bo Chen', email: 'bo@example.com' },
];

it.each(
  Object.entries({
    'spreadsheet cells': 'Ana Sousa\tana@example.com\nBo Chen\tbo@example.com\n\t\n',
    'a title, a header, an extra column and semicolons':
      'Staff list\n\nE-mail;Full Name;Grade\nana@example.com ;Ana Sousa;2\nbo@example.com;Bo Chen;1',
    'split names': 'First name,Last name,Email\nAna,Sousa,ana@example.com\nBo,Chen,bo@example.com',
    'the surname first':
      'SURNAME|Forename(s)|Email Address\nSousa|Ana|ana@example.com\nChen|Bo|bo@example.com',
    'split names without a header': 'Ana\tSousa\tana@example.com\nBo\tChen\tbo@example.com',
    'the email first without a header': 'ana@example.com,Ana Sousa\nbo@example.com,Bo Chen',
    'id and role columns without a header':
      'P01\tAna Sousa\tNurse\tana@example.com\nP02\tBo Chen\tCarer\tbo@example.com',
    'an unknown name header': 'Nom,Email\nAna Sousa,ana@example.com\nBo Chen,bo@example.com',
    'an unknown email header': 'Name,Contact\nAna Sousa,ana@example.com\nBo Chen,bo@example.com',
    'a second header in another order':
      'Name,Email\nAna Sousa,ana@example.com\nEmail,Name\nbo@example.com,Bo Chen',
    'a BOM, CRLF and quotes':
      '\uFEFF"Name","Email"\r\n"Ana Sousa","ana@example.com"\r\n"Bo Chen","bo@example.com"\r\n',
    'spaces before quotes': '"Ana Sousa", "ana@example.com"\n "Bo Chen", "bo@example.com"',
    'an unbalanced quote': '"Ana Sousa,ana@example.com\nBo Chen,bo@example.com',
    'no-break and zero-width spaces':
      'Ana\u00A0Sousa,\u200Bana@example.com\nBo  Chen ,bo@example.com\u00A0',
    'email recipients on one line': '"Ana Sousa" <ana@example.com>; Bo Chen <bo@example.com>',
    'email recipients on separate lines': 'Ana Sousa <ana@example.com>,\nBo Chen <bo@example.com>',
    'a fenced Markdown table':
      '```md\n| Name | Email |\n|---|:--|\n| Ana Sousa | ana@example.com |\n| Bo Chen | bo@example.com |\n```',
    'a typed list': '1. Ana Sousa - ana@example.com\n• Bo Chen (bo@example.com)',
    'mixed delimiters': 'Ana Sousa\tana@example.com\nBo Chen, bo@example.com',
    'links and trailing punctuation': 'Ana Sousa,mailto:ana@example.com\nBo Chen,bo@example.com.',
  }),
)('reads %s', (_format, text) => {
  expect(parseStaffList(text)).toMatchObject(EXPECTED_PEOPLE);
});

it.each([
  ['Phone', 'Payroll ID'],
  ['mobile number', 'PAYROLL NO.'],
  ['Tel.', 'Employee #'],
])('reads columns headed "%s" and "%s"', (phoneHeader, payrollHeader) => {
  const text = `${payrollHeader},Name,Email,${phoneHeader}\n0042,Ana Sousa,ana@example.com,'07700900123`;

  expect(parseStaffList(text)).toMatchObject([{ phone: '07700900123', payrollId: '0042' }]);
});

it('does not read a phone number or payroll ID as a missing name', () => {
  const text = 'Email,Phone,Payroll ID\nana@example.com,07700 900123,AS 42';

  expect(parseStaffList(text)).toMatchObject([{ name: '' }]);
});

it('keeps a delimiter inside a quoted name', () => {
  expect(parseStaffList('"Sousa, Ana",ana@example.com')).toMatchObject([{ name: 'Sousa, Ana' }]);
});

it('counts blank lines and multi-line cells in lineNumber', () => {
  const text =
    'Name,Email,Notes\n\nAna Sousa,ana@example.com,"Days\nonly"\nBo Chen,bo@example.com,';

  expect(parseStaffList(text)).toMatchObject([{ lineNumber: 3 }, { lineNumber: 5 }]);
});

it('does not truncate an email that contains a space to another address', () => {
  expect(parseStaffList('Bo Chen\tbo chen@example.com')).toMatchObject([
    { email: 'bo chen@example.com' },
  ]);
});

it('keeps a first row without an email when there is no header', () => {
  expect(parseStaffList('Ana Sousa\t\tCarer\nBo Chen\tbo@example.com\tCarer')).toMatchObject([
    { name: 'Ana Sousa', email: '' },
    { name: 'Bo Chen' },
  ]);
});
