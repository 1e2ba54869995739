export * from './FormError';
export * from './FormInput';
export * from './useDiscardGuard';
export * from './useSchemaForm';
