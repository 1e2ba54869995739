export * from './agency';
export * from './agencyAccess';
export * from './callables';
