export * from './attendanceReport';
export * from './buildClockEvent';
export * from './callables';
export * from './clockEvent';
export * from './clockFlags';
export * from './clockInRules';
export * from './selectClockShift';
export * from './shiftNote';
