import { z } from 'zod';

import {
  emptyRequest,
  emptyResult,
  type AgencyCallableDefinitions,
} from '../contract/callableDefinition';
import { PLAN_TIERS, type Plan } from './agency';

const tierRequest = z.object({ tier: z.enum(PLAN_TIERS) });

export const billingCallables = {
  changeTrialTier: {
    role: 'owner',
    isAllowedWhenReadOnly: true,
    request: tierRequest,
    result: emptyResult,
  },
  startSubscription: {
    role: 'owner',
    isAllowedWhenReadOnly: true,
    request: tierRequest,
    result: z.custom<{ isPending: boolean }>(),
  },
  refreshPlan: {
    role: 'admin',
    isAllowedWhenReadOnly: true,
    request: emptyRequest,
    result: z.custom<Plan>(),
  },
  getManageUrl: {
    role: 'owner',
    isAllowedWhenReadOnly: true,
    request: emptyRequest,
    result: z.custom<{ manageUrl: string }>(),
  },
} satisfies AgencyCallableDefinitions;
