import { countBy, maxBy } from 'es-toolkit';

/** Column indexes; -1 means that the list has no such column. */
interface StaffListColumns {
  /** The cells to join, in order. */
  nameIndexes: number[];
  emailIndex: number;
  phoneIndex: number;
  payrollIdIndex: number;
}

// Each pattern matches the output of `normalizeHeader`.
const HEADER_PATTERNS = {
  email: /^(work|personal|home|primary|contact|staff|employee)?e?mail(address|id)?(e?s)?$/,
  fullName: /^((staff|employee|worker)?full|display|staff|employee|worker|carer)names?$/,
  firstName: /^((first|given|fore|christian)names?|first)$/,
  lastName: /^((last|family|sur|second)names?|last)$/,
  name: /^(names?|staff|(staff|team)member|employee|worker|carer|person)$/,
  phone:
    /^((work|home|contact)?(mobile|mob|cell|tel|(mobile|cell|tele)?phone)(number|no)?|contact(number|no))$/,
  payrollId: /^pay(roll)?(id|number|no|ref|reference|code)$|^payroll$/,
  employeeId: /^(employee|emp|staff|worker)(id|number|no|ref|code)$/,
};

// Rejects most cells of a large paste without the cost of `normalizeHeader`.
const HEADER_KEYWORD_PATTERN = /mail|name/i;
const LETTER_PATTERN = /\p{L}/u;
const DIGIT_PATTERN = /\d/;

/** Gives "emailaddress" for "E-mail Address (work)" and "payrollno" for "Payroll #". */
function normalizeHeader(cell: string): string {
  const [label = ''] = cell.toLowerCase().replace('#', 'no').split('(');
  return label.replace(/[^a-z@]/g, '');
}

export function hasAtSign(cell: string): boolean {
  return cell.includes('@');
}

/** Excludes headers such as "Staff" and "Carer", which also occur as values of a role column. */
export function isHeaderCell(cell: string): boolean {
  if (!HEADER_KEYWORD_PATTERN.test(cell)) {
    return false;
  }
  const { email, fullName, firstName, name } = HEADER_PATTERNS;
  const header = normalizeHeader(cell);
  const isNameHeader = [fullName, firstName, name].some((pattern) => pattern.test(header));
  return email.test(header) || (isNameHeader && header.includes('name'));
}

/** Excludes numbers, email addresses and one-word codes such as "P0042". */
function isNameLike(cell = ''): boolean {
  const isCode = DIGIT_PATTERN.test(cell) && !cell.includes(' ');
  return LETTER_PATTERN.test(cell) && !hasAtSign(cell) && !isCode;
}

/** Returns the column in which the most rows have their first match, or -1. */
function findCommonIndex(rows: string[][], isMatch: (cell: string, index: number) => boolean) {
  const indexes = rows.map((cells) => cells.findIndex(isMatch)).filter((index) => index !== -1);
  const rowCounts = countBy(indexes, (index) => index);
  return maxBy(indexes, (index) => rowCounts[index] ?? 0) ?? -1;
}

/** Takes the first column of names, and the next one too if most rows split the name. */
function inferNameIndexes(rows: string[][], usedIndexes: number[]): number[] {
  const findNameIndex = (isMatch: (cell: string) => boolean) =>
    findCommonIndex(rows, (cell, index) => !usedIndexes.includes(index) && isMatch(cell));
  const index = findNameIndex(isNameLike);
  if (index === -1) {
    return [findNameIndex((cell) => LETTER_PATTERN.test(cell))];
  }
  const splitRows = rows.filter(
    (cells) => !cells[index]?.includes(' ') && isNameLike(cells[index + 1]),
  );
  const isSplit = !usedIndexes.includes(index + 1) && splitRows.length >= rows.length / 2;
  return isSplit ? [index, index + 1] : [index];
}

/** Locates each field by `headerCells`; a name or email without a header is inferred from `rows`. */
export function findStaffListColumns(headerCells: string[], rows: string[][]): StaffListColumns {
  const headers = headerCells.map(normalizeHeader);
  const findHeader = (field: keyof typeof HEADER_PATTERNS) => {
    const index = headers.findIndex((header) => HEADER_PATTERNS[field].test(header));
    return index === -1 ? undefined : index;
  };

  const emailIndex = findHeader('email') ?? findCommonIndex(rows, hasAtSign);
  const phoneIndex = findHeader('phone') ?? -1;
  const payrollIdIndex = findHeader('payrollId') ?? findHeader('employeeId') ?? -1;
  const fullNameIndex = findHeader('fullName');
  const nameIndex = fullNameIndex ?? findHeader('firstName') ?? findHeader('name');
  const lastNameIndex = fullNameIndex === undefined ? findHeader('lastName') : undefined;
  return {
    nameIndexes:
      nameIndex === undefined
        ? inferNameIndexes(rows, [emailIndex, phoneIndex, payrollIdIndex])
        : [nameIndex, lastNameIndex ?? -1],
    emailIndex,
    phoneIndex,
    payrollIdIndex,
  };
}
