export * from './attendanceReport';
export * from './callables';
export * from './clockEvent';
export * from './shiftNote';
