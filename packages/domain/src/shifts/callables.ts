import type { AgencyCallableDefinitions } from '../contract/callableDefinition';

export const shiftCallables = {} satisfies AgencyCallableDefinitions;
