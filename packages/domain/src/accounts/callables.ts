import { z } from 'zod';

import { emptyRequest, type CallableDefinitions } from '../contract/callableDefinition';

/** Callables that need no membership. */
export const accountCallables = {
  getServerTime: { request: emptyRequest, result: z.custom<{ now: number }>() },
} satisfies CallableDefinitions;
