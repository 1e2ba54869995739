import { isTrialRunning } from '@dutymark/domain';

import { useCurrentAgency } from './currentAgency';
import { useNowSelector } from './serverTime';

export function useIsTrialRunning(): boolean {
  const { agency } = useCurrentAgency();
  return useNowSelector((now) => isTrialRunning(agency, now));
}
