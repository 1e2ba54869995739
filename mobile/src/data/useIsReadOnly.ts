import { isAgencyReadOnly } from '@dutymark/domain';

import { useCurrentAgency } from './currentAgency';
import { useNowSelector } from './serverTime';

export function useIsReadOnly(): boolean {
  const { agency } = useCurrentAgency();
  return useNowSelector((now) => isAgencyReadOnly(agency, now));
}
