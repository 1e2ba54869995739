import { SECOND_MS } from '@dutymark/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useIsOnline } from '../../store/connectivity';
import { sendRequest } from '../callFunction';
import { useIsForeground } from '../useIsForeground';
import type { LiveResult } from '../useLiveQuery';
import { usePushListener } from '../usePushListener';
import { calculateChecksum, fetchChecksum, type ChecksumField } from './listChecksum';
import { buildLiteQuery } from './listQueries';
import type { ListDocument, ListState } from './listState';
import { reconcileList } from './reconcileList';
import { getListKey, isListTooLarge, useLiveList, type LiveListOptions } from './useLiveList';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** A live list that is also compared with the server, while visible: every 15 s and on a push. */
export function useReconciledList<Document extends ListDocument>(
  options: LiveListOptions<Document> & { checksumField: ChecksumField },
): LiveResult<Document[]> {
  const { collection, filter, checksumField, isEnabled = true } = options;
  const key = getListKey(options);
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  const list = useLiveList({ ...options, isHidden: !isFocused });
  const isLoaded = list.data !== undefined && !isListTooLarge(list.error);
  const isPolling = isEnabled && isFocused && isForeground && isOnline && isLoaded;

  function getLocalSum(): number {
    const documents = queryClient.getQueryData<ListState<Document>>(key)?.documents ?? [];
    return calculateChecksum(documents, checksumField);
  }

  const poll = useQuery({
    queryKey: ['poll', ...key],
    async queryFn() {
      const source = buildLiteQuery(collection, filter.constraint);
      await reconcileList({
        getLocalSum,
        fetchServerSum: () => sendRequest(() => fetchChecksum(source, checksumField)),
        refetchList: list.refetch,
      });
      return null;
    },
    // A query without data clears its error on each attempt, which would hide the stale banner.
    initialData: null,
    initialDataUpdatedAt: 0,
    enabled: isPolling,
    refetchInterval: POLL_INTERVAL_MS,
  });

  function pollServer(): void {
    if (isPolling) {
      void poll.refetch({ cancelRefetch: false });
    }
  }

  usePushListener(pollServer);

  return {
    data: list.data,
    error: list.error ?? poll.error,
    updatedAt: list.error ? list.updatedAt : Math.max(list.updatedAt, poll.dataUpdatedAt),
    refetch() {
      list.refetch();
      pollServer();
    },
  };
}
