import Papa from 'papaparse';

import type { DateRange } from '../time';

/** A string is a text cell. `{ numeric }` is a preformatted number, such as "-0.50". */
export type CsvCell = string | number | { numeric: string } | null;

const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PREFIX_PATTERN = /^[=+\-@\t\r]/;

// Papa's `escapeFormulae` would also escape preformatted negative numbers.
function serializeCell(cell: CsvCell): string | number | null {
  if (typeof cell === 'string') {
    return FORMULA_PREFIX_PATTERN.test(cell) ? `'${cell}` : cell;
  }
  return cell === null || typeof cell === 'number' ? cell : cell.numeric;
}

/** Returns RFC 4180 text with a BOM and CRLF line ends. No text cell can run as a formula. */
export function formatCsv(header: string[], rows: CsvCell[][]): string {
  const serializedRows = rows.map((row) => row.map(serializeCell));
  return `${BYTE_ORDER_MARK}${Papa.unparse([header, ...serializedRows])}\r\n`;
}

export function formatCsvFileName(prefix: string, { fromDate, toDate }: DateRange): string {
  return `${prefix}-${fromDate}-to-${toDate}.csv`;
}
