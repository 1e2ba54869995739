export * from './callableDefinition';
export * from './callables';
export * from './fields';
export * from './limits';
export * from './refusalReasons';
