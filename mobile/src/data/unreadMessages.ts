import { limit, orderBy, query, where } from 'firebase/firestore';

import { useCurrentAgency, type CurrentAgency } from './currentAgency';
import { useLiveQuery } from './useLiveQuery';

/** One more than the highest count that a badge displays. */
export const MAX_UNREAD_COUNT = 100;

export function queryUnreadMessages({ collections, member }: CurrentAgency) {
  return query(
    collections.messages,
    where('toUserId', '==', member.userId),
    where('readAt', '==', null),
    orderBy('sentAt', 'desc'),
    limit(MAX_UNREAD_COUNT),
  );
}

/** The signed-in user's unread messages, newest first. */
export function useUnreadMessages() {
  const currentAgency = useCurrentAgency();
  return useLiveQuery({
    key: ['unreadMessages', currentAgency.agency.id],
    source: queryUnreadMessages(currentAgency),
  });
}
