export * from './callables';
export * from './emailPolicy';
export * from './message';
export * from './pushPayload';
export * from './recipients';
export * from './shiftAlerts';
export * from './shiftReminders';
