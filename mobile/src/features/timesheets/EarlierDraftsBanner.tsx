import { formatCount, formatLocalDate, type LocalDate } from '@dutymark/domain';
import { limit, orderBy, query, where } from 'firebase/firestore';
import History from 'lucide-react-native/icons/history';

import { useCurrentAgency } from '../../data/currentAgency';
import { usePendingTimeRequests } from '../../data/usePendingTimeRequests';
import { useLiveQuery } from '../../data/useLiveQuery';
import { Banner } from '../../ui';

const MAX_DRAFT_COUNT = 25;

function formatBacklog(draftCount: number, requestCount: number): string {
  const drafts =
    draftCount === MAX_DRAFT_COUNT ? `${draftCount}+ lines` : formatCount(draftCount, 'line');
  return [
    draftCount > 0 && `${drafts} to approve`,
    requestCount > 0 && `${formatCount(requestCount, 'request')} to answer`,
  ]
    .filter(Boolean)
    .join(' and ');
}

interface EarlierDraftsBannerProps {
  beforeDate: LocalDate;
  /** Receives the earliest date that has a draft or a pending request. */
  onReview: (date: LocalDate) => void;
}

export function EarlierDraftsBanner({ beforeDate, onReview }: EarlierDraftsBannerProps) {
  const { agency, collections } = useCurrentAgency();
  const { data: drafts = [] } = useLiveQuery({
    key: ['earlierDrafts', agency.id, beforeDate],
    source: query(
      collections.timesheetLines,
      where('status', '==', 'draft'),
      where('workDate', '<', beforeDate),
      orderBy('workDate'),
      limit(MAX_DRAFT_COUNT),
    ),
  });
  const { data: pendingRequests = [] } = usePendingTimeRequests();
  const requests = pendingRequests.filter(({ workDate }) => workDate < beforeDate);
  const [earliestDate] = [...drafts, ...requests].map(({ workDate }) => workDate).sort();
  if (earliestDate === undefined) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={History}
      title="Earlier hours are waiting"
      message={`${formatBacklog(drafts.length, requests.length)}, from ${formatLocalDate(earliestDate)}.`}
      action={{ label: 'Review', onPress: () => onReview(earliestDate) }}
    />
  );
}
