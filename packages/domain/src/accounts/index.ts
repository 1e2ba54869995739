export * from './callables';
export * from './user';
