export * from './callables';
export * from './compareNames';
export * from './evaluateStaffList';
export * from './membership';
export * from './seats';
