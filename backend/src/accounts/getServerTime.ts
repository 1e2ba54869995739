import type { AccountHandler } from '../platform/handler';

export const getServerTime: AccountHandler<'getServerTime'> = (_request, { now }) =>
  Promise.resolve({ now });
