export * from './callables';
export * from './eventChain';
