export * from './callables';
export * from './membership';
