export * from './FormError';
export * from './FormInput';
export * from './SubmitButton';
export * from './useDiscardGuard';
export * from './useSchemaForm';
