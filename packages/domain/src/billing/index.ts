export * from './agency';
export * from './agencyAccess';
export * from './agencyRevision';
export * from './callables';
export * from './formatPlanNotice';
export * from './planState';
