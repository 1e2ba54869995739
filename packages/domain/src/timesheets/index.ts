export * from './adjustment';
export * from './callables';
export * from './formatCsv';
export * from './lineTotals';
export * from './payPeriod';
export * from './timeRequest';
export * from './timesheetCsv';
export * from './timesheetLine';
