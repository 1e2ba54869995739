import { maxBy, sumBy } from 'es-toolkit';
import Papa from 'papaparse';

import { removeInvisibleCharacters } from '../contract/fields';
import { LIMITS } from '../contract/limits';
import { hasAtSign, isHeaderCell } from './staffListColumns';

export interface TableRow {
  /** The 1-based line on which the row starts. */
  lineNumber: number;
  cells: string[];
}

const DELIMITERS = ['\t', ';', ',', '|'] as const;
const SEPARATOR_PATTERN = /[\s;,|]/;
// Text from a chat or a document can contain code fences and table rules.
const DECORATION_PATTERN = /^(```\w*|[-=_:]*)$/;

function splitRows(text: string, delimiter: string): string[][] {
  const options = { delimiter, newline: '\n' } as const;
  const { data, errors } = Papa.parse<string[]>(text, options);
  // An unbalanced quote would merge all the following rows into one cell.
  return errors.length === 0 ? data : Papa.parse<string[]>(text.replaceAll('"', ''), options).data;
}

/** Papa keeps the quotes of a cell that starts with a space. */
function cleanCell(cell: string): string {
  return cell
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^"([^"]*)"$/, '$1');
}

function scoreCell(cell: string): number {
  if (!hasAtSign(cell)) {
    return isHeaderCell(cell) ? 1 : 0;
  }
  return SEPARATOR_PATTERN.test(cell.trim()) ? 1 : 2;
}

/**
 * Returns the delimiter that isolates the most emails and headers. Papa's own guess compares column
 * counts, which a title line defeats.
 */
function selectDelimiter(text: string): string {
  const sample = text.trimStart().split('\n', LIMITS.importRowCount).join('\n');
  return maxBy(DELIMITERS, (delimiter) => sumBy(splitRows(sample, delimiter).flat(), scoreCell));
}

/** Returns the non-empty rows of `text`. */
export function splitStaffList(text: string): TableRow[] {
  const normalizedText = removeInvisibleCharacters(text).replace(/\r\n?|[\u2028\u2029]/g, '\n');
  const table = splitRows(normalizedText, selectDelimiter(normalizedText));

  const rows: TableRow[] = [];
  let lineNumber = 1;
  for (const cells of table) {
    rows.push({ lineNumber, cells: cells.map(cleanCell) });
    // A quoted cell can span several lines.
    lineNumber += cells.join('').split('\n').length;
  }
  return rows.filter(({ cells }) => !DECORATION_PATTERN.test(cells.join('')));
}
