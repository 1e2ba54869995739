export * from './callables';
export * from './message';
