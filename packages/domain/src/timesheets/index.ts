export * from './adjustment';
export * from './callables';
export * from './formatCsv';
export * from './timeRequest';
export * from './timesheetLine';
