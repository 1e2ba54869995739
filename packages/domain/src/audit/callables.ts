import type { AgencyCallableDefinitions } from '../contract/callableDefinition';

export const auditCallables = {} satisfies AgencyCallableDefinitions;
