export * from './callables';
export * from './distance';
export * from './site';
export * from './parseCoordinates';
