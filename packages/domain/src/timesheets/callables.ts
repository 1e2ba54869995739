import type { AgencyCallableDefinitions } from '../contract/callableDefinition';

export const timesheetCallables = {} satisfies AgencyCallableDefinitions;
