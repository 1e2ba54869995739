import { sumBy } from 'es-toolkit';

/** Sums "Payable (min)", the second to last column of a payroll or site summary. */
export function sumPayableColumn({ csv }) {
  const rows = csv.split('\r\n').slice(1, -1);
  return sumBy(rows, (row) => Number(row.split(',').at(-2)));
}
