import type { AgencyCallableDefinitions } from '../contract/callableDefinition';

export const clockCallables = {} satisfies AgencyCallableDefinitions;
