export * from './callables';
export * from './shift';
export * from './shiftActions';
export * from './shiftFlags';
export * from './shiftRevision';
export * from './shiftStatus';
