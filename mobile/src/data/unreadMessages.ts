import { limit, orderBy, query, where } from 'firebase/firestore';

import { useCurrentAgency } from './currentAgency';
import { useLiveQuery } from './useLiveQuery';

/** One more than the highest count that a badge displays. */
const MAX_UNREAD_COUNT = 100;

/** The signed-in user's unread messages, newest first. */
export function useUnreadMessages() {
  const { agency, collections, member } = useCurrentAgency();
  return useLiveQuery({
    key: ['unreadMessages', agency.id],
    source: query(
      collections.messages,
      where('toUserId', '==', member.userId),
      where('readAt', '==', null),
      orderBy('sentAt', 'desc'),
      limit(MAX_UNREAD_COUNT),
    ),
  });
}
