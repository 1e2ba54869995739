import { buildPayPeriod, findPayPeriod, getWeekRange, type PayPeriod } from '@dutymark/domain';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useCurrentAgency, useToday } from '../../data/currentAgency';
import { PERSISTED_KEY_PREFIX } from '../../data/queryCache';

/** The selected period. After a restart it is the current period of the last selected pay cycle. */
export function usePayPeriod(): [PayPeriod, (period: PayPeriod) => void] {
  const queryClient = useQueryClient();
  const today = useToday();
  const queryKey = [PERSISTED_KEY_PREFIX, 'payPeriod', useCurrentAgency().agency.id];
  const { data: storedPeriod } = useQuery<PayPeriod>({ queryKey, queryFn: skipToken });
  const [selectedPeriod, setSelectedPeriod] = useState<PayPeriod | null>(null);

  function selectPeriod(period: PayPeriod): void {
    setSelectedPeriod(period);
    queryClient.setQueryData(queryKey, period);
  }

  return [
    selectedPeriod ?? findPayPeriod(storedPeriod ?? buildPayPeriod(getWeekRange(today)), today),
    selectPeriod,
  ];
}
