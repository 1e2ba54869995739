export * from './callables';
export * from './links';
export * from './tokenValidity';
export * from './user';
