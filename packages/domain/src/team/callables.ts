import type { AgencyCallableDefinitions } from '../contract/callableDefinition';

export const teamCallables = {} satisfies AgencyCallableDefinitions;
