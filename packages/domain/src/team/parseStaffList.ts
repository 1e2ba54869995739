import { trim } from 'es-toolkit';

import { splitStaffList, type TableRow } from './splitStaffList';
import { findStaffListColumns, hasAtSign, isHeaderCell } from './staffListColumns';

/** One person's unvalidated values; a missing value is empty. */
export interface StaffListEntry {
  lineNumber: number;
  name: string;
  email: string;
  phone: string;
  payrollId: string;
}

const TOKEN_SEPARATOR_PATTERN = /[\s,;|<>()]/;
const EMAIL_PUNCTUATION = [...' .,;<>"\''];
const NAME_PUNCTUATION = [...' ,;:|<>()"\'-–—•*'];
const LIST_NUMBER_PATTERN = /^\d+[.)] /;

function isHeaderRow({ cells }: TableRow): boolean {
  return cells.some(isHeaderCell) && !cells.some(hasAtSign);
}

/** Removes a display name, `mailto:` and surrounding punctuation. */
function cleanEmail(cell: string): string {
  const address = cell.slice(cell.indexOf('<') + 1);
  return trim(address, EMAIL_PUNCTUATION).replace(/^mailto:/i, '');
}

/** Splits text such as "Ana Sousa <ana@example.com>" or "1. Ana Sousa - ana@example.com". */
function parseMailbox(text: string): Pick<StaffListEntry, 'name' | 'email'> {
  const address = text.split(TOKEN_SEPARATOR_PATTERN).filter(hasAtSign).join(' ');
  const name = text.replace(address, '').replace(LIST_NUMBER_PATTERN, '');
  return { name: trim(name, NAME_PUNCTUATION), email: cleanEmail(address) };
}

/** Whether each cell is a whole person, as in a typed line or an email's list of recipients. */
function isMailboxRow(cells: string[]): boolean {
  const filledCells = cells.filter((cell) => cell !== '');
  const hasEmptyNameColumn = cells.length > 1 && filledCells.length === 1;
  return filledCells.every(
    (cell) => hasAtSign(cell) && (!hasEmptyNameColumn || cell.includes('<')),
  );
}

function parseRows(headerCells: string[], rows: TableRow[]): StaffListEntry[] {
  const { nameIndexes, emailIndex, phoneIndex, payrollIdIndex } = findStaffListColumns(
    headerCells,
    rows.map(({ cells }) => cells).filter((cells) => !isMailboxRow(cells)),
  );
  return rows.flatMap(({ lineNumber, cells }) => {
    if (isMailboxRow(cells)) {
      return cells
        .filter(hasAtSign)
        .map((cell) => ({ lineNumber, ...parseMailbox(cell), phone: '', payrollId: '' }));
    }
    const getCell = (index: number) => cells[index] ?? '';
    return {
      lineNumber,
      name: nameIndexes.map(getCell).join(' ').trim(),
      email: cleanEmail(getCell(emailIndex)),
      // A spreadsheet's leading apostrophe preserves a leading zero.
      phone: trim(getCell(phoneIndex), "'"),
      payrollId: trim(getCell(payrollIdIndex), "'"),
    };
  });
}

/** Reads people from pasted text. Header rows, and title lines above the header, are skipped. */
export function parseStaffList(text: string): StaffListEntry[] {
  const leadingRows: TableRow[] = [];
  const tables: { headerCells: string[]; rows: TableRow[] }[] = [];
  for (const row of splitStaffList(text)) {
    if (isHeaderRow(row)) {
      tables.push({ headerCells: row.cells, rows: [] });
    } else {
      (tables.at(-1)?.rows ?? leadingRows).push(row);
    }
  }
  const headerlessRows = leadingRows.filter(
    ({ cells }) => tables.length === 0 || cells.some(hasAtSign),
  );
  return [
    ...parseRows([], headerlessRows),
    ...tables.flatMap(({ headerCells, rows }) => parseRows(headerCells, rows)),
  ];
}
