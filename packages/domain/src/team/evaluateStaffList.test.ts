import fc from 'fast-check';

import { callables, emailSchema, evaluateStaffList, isRowInvitable, markExistingMembers } from '..';
import { buildTestMembership } from '../testing';

it.each([
  [',bo@example.com', 'missing_name'],
  ['bo@example.com', 'missing_name'],
  ['Bo Chen', 'missing_email'],
  ['Bo Chen,bo.example.com', 'invalid_email'],
  ['Bo Chen,bo@example.com / chen@example.com', 'invalid_email'],
  [`${'B'.repeat(101)},bo@example.com`, 'invalid_name'],
  [`Bo Chen,bo@example.com,${'1'.repeat(101)}`, 'invalid_payroll_id'],
  ['Ana S,ANA@example.com', 'duplicate_email'],
])('reports "%s" as %s and keeps the other rows', (line, errorReason) => {
  const text = `Name,Email,Payroll ID\nAna Sousa,ana@example.com\n${line}\nCy Dale,cy@example.com`;

  expect(evaluateStaffList(text)).toMatchObject([
    { lineNumber: 2, errorReason: null },
    { lineNumber: 3, errorReason },
    { lineNumber: 4, errorReason: null },
  ]);
});

it('lower-cases the email and keeps accents in the name', () => {
  expect(evaluateStaffList('Şule Öztürk\tSule@Example.com')).toMatchObject([
    { name: 'Şule Öztürk', email: 'sule@example.com' },
  ]);
});

it('omits an invalid phone number and keeps the row', () => {
  expect(evaluateStaffList('Name,Email,Phone\nAna,ana@example.com,4.477E+11')).toMatchObject([
    { phone: null, hasInvalidPhone: true, errorReason: null },
  ]);
});

it.each([
  [{ status: 'active' }, 'already_member'],
  [{ status: 'invited' }, 'already_member'],
  [{ status: 'deactivated' }, 'member_deactivated'],
  [{ status: 'deactivated', acceptedAt: null }, null],
])('marks a member with %j as %s', (overrides, errorReason) => {
  const member = buildTestMembership({ email: 'ana@example.com', ...overrides });

  const rows = markExistingMembers(evaluateStaffList('Ana,ana@example.com'), [member]);

  expect(rows).toMatchObject([{ errorReason }]);
});

it('gives unique, valid emails for the invitable rows of any text', () => {
  const fragment = fc.oneof(
    fc.constantFrom(...'\t\n\r,;"<>@ ', 'Email', 'Name', 'Ana', 'a@example.com', 'B@example.com'),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const property = fc.property(fc.array(fragment, { maxLength: 60, size: 'max' }), (fragments) => {
    const rows = evaluateStaffList(fragments.join('')).filter(isRowInvitable);
    const emails = rows.map(({ email }) => email);

    expect([...new Set(emails.map((email) => emailSchema.parse(email)))]).toEqual(emails);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

it.each([
  ['500 people', 'Ana,ana@example.com\n'.repeat(500), undefined],
  [
    '501 people',
    'Ana,ana@example.com\n'.repeat(501),
    'Paste up to 500 people at a time. This list has 501.',
  ],
  ['200,002 bytes', 'é'.repeat(100_001), 'Paste up to 200 kB at a time.'],
  ['only a header', 'Name,Email\n', 'Paste at least one name and email address.'],
])('validates the size of a list with %s', (_description, text, expectedMessage) => {
  const { error } = callables.importStaff.request.safeParse({ text, isDryRun: true });

  expect(error?.issues[0].message).toBe(expectedMessage);
});
