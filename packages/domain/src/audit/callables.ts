import { z } from 'zod';

import type { AgencyCallableDefinitions } from '../contract/callableDefinition';
import { idSchema } from '../contract/fields';
import { exportDefinition, exportPeriodSchema } from '../timesheets/callables';

export interface ChainVerification {
  isValid: boolean;
  eventCount: number;
  /** The `sequence` at which verification failed; null for a valid chain. */
  firstInvalidSequence: number | null;
}

export const auditCallables = {
  verifyAuditChain: {
    // The handler restricts a worker to their own chain.
    role: 'member',
    isAllowedWhenReadOnly: true,
    isLongRunning: true,
    request: z.object({ staffUserId: idSchema }),
    result: z.custom<ChainVerification>(),
  },
  exportAuditLog: {
    ...exportDefinition,
    request: exportPeriodSchema.safeExtend({ staffUserId: idSchema.nullish() }),
  },
} satisfies AgencyCallableDefinitions;
