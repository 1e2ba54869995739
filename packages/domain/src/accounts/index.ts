export * from './callables';
export * from './links';
export * from './user';
