import { SECOND_MS, type LocalDate, type Shift } from '@dutymark/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';

import { sendRequest } from '../../data/callFunction';
import { useCurrentAgency } from '../../data/currentAgency';
import { useIsForeground } from '../../data/useIsForeground';
import { useLiveQuery, type LiveResult } from '../../data/useLiveQuery';
import { usePushListener } from '../../data/usePushListener';
import { useIsOnline } from '../../store/connectivity';
import { buildDashboardQuery, fetchRevisionSum } from './dashboardQueries';
import { reconcileListener } from './reconcileListener';

const REFETCH_INTERVAL_MS = 15 * SECOND_MS;

/** The shifts of `date` from a listener that is checked against the server while it is visible. */
export function useDashboardShifts(date: LocalDate): LiveResult<Shift[]> {
  const { agency, collections } = useCurrentAgency();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  const key = ['dashboardShifts', agency.id, agency.timezone, date];
  const source = buildDashboardQuery(collections.shifts, date, agency.timezone);
  const listener = useLiveQuery({ key, source });
  const isPolling = isFocused && isForeground && isOnline && listener.data !== undefined;

  const poll = useQuery({
    queryKey: [...key, 'poll'],
    async queryFn() {
      await reconcileListener({
        getLocalSum: () =>
          sumBy(queryClient.getQueryData<Shift[]>(key) ?? [], ({ revision }) => revision),
        fetchServerSum: () => sendRequest(() => fetchRevisionSum(source)),
        resubscribe: listener.refetch,
      });
      return null;
    },
    // A query without data clears its error on each attempt, which would hide the stale banner.
    initialData: null,
    initialDataUpdatedAt: 0,
    enabled: isPolling,
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  function pollServer(): void {
    if (isPolling) {
      void poll.refetch({ cancelRefetch: false });
    }
  }

  usePushListener(pollServer);

  return {
    data: listener.data,
    error: listener.error ?? poll.error,
    updatedAt: Math.max(listener.updatedAt, poll.dataUpdatedAt),
    refetch() {
      listener.refetch();
      pollServer();
    },
  };
}
