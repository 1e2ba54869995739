import { getPlanState, type PlanState } from '@dutymark/domain';

import { useCurrentAgency } from './currentAgency';
import { useNowSelector } from './serverTime';

export function usePlanState(): PlanState {
  const { agency } = useCurrentAgency();
  return useNowSelector((now) => getPlanState(agency, now));
}
