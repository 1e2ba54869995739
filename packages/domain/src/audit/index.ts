export * from './callables';
export * from './eventChain';
export * from './formatAuditCsv';
