import type { AgencyCallableDefinitions } from '../contract/callableDefinition';

export const messageCallables = {} satisfies AgencyCallableDefinitions;
