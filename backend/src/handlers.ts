// Each directory's index.ts exports its handlers. The types require one for every callable.
import * as accounts from './accounts';
import * as audit from './audit';
import * as billing from './billing';
import * as clock from './clock';
import * as messages from './messages';
import type { AccountHandlers, AgencyHandlers } from './platform/handler';
import * as shifts from './shifts';
import * as sites from './sites';
import * as team from './team';
import * as timesheets from './timesheets';

export const accountHandlers: AccountHandlers = { ...accounts };

export const agencyHandlers: AgencyHandlers = {
  ...audit,
  ...billing,
  ...clock,
  ...messages,
  ...shifts,
  ...sites,
  ...team,
  ...timesheets,
};
