import type { AgencyCallableDefinitions } from '../contract/callableDefinition';

export const billingCallables = {} satisfies AgencyCallableDefinitions;
