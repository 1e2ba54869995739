import type { z } from 'zod';

import { accountCallables } from '../accounts/callables';
import { auditCallables } from '../audit/callables';
import { billingCallables } from '../billing/callables';
import { clockCallables } from '../clock/callables';
import { messageCallables } from '../messages/callables';
import { shiftCallables } from '../shifts/callables';
import { siteCallables } from '../sites/callables';
import { teamCallables } from '../team/callables';
import { timesheetCallables } from '../timesheets/callables';

/** Callables that require an active membership. */
export const agencyCallables = {
  ...auditCallables,
  ...billingCallables,
  ...clockCallables,
  ...messageCallables,
  ...shiftCallables,
  ...siteCallables,
  ...teamCallables,
  ...timesheetCallables,
};

export const callables = { ...accountCallables, ...agencyCallables };

export type AccountCallableName = keyof typeof accountCallables;
export type AgencyCallableName = keyof typeof agencyCallables;
export type CallableName = keyof typeof callables;

type Definition<Name extends CallableName> = (typeof callables)[Name];

/** The request as the client sends it, without `agencyId`. */
export type CallableInput<Name extends CallableName> = z.input<Definition<Name>['request']>;
/** The request as the handler receives it: validated, normalised and with defaults. */
export type ParsedRequest<Name extends CallableName> = z.output<Definition<Name>['request']>;
export type CallableResult<Name extends CallableName> = z.output<Definition<Name>['result']>;

export function isAgencyCallable(name: CallableName): name is AgencyCallableName {
  return name in agencyCallables;
}
