export * from './callables';
export * from './evaluateStaffList';
export * from './membership';
export * from './seats';
