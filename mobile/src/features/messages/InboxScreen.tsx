import type { Message } from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import SquarePen from 'lucide-react-native/icons/square-pen';

import { QueryView } from '../../components/QueryView';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useSheetItem } from '../../components/useSheetItem';
import { useCurrentAgency, useToday } from '../../data/currentAgency';
import { EmptyState, GroupedList, Screen } from '../../ui';
import { groupMessagesByDay } from './groupMessagesByDay';
import { InboxHeader } from './InboxHeader';
import { markMessageRead, useInboxMessages } from './inboxMessages';
import { MessageRow } from './MessageRow';
import { MessageSheet } from './MessageSheet';
import { UnreadSummary } from './UnreadSummary';
import { useMessageRouting } from './useMessageRouting';

function EmptyInbox() {
  const navigation = useNavigation();
  const { role } = useCurrentAgency().member;
  const contentByRole = {
    staff: { message: 'Shift reminders and messages from your agency will appear here.' },
    admin: {
      message: 'You’ll hear here when someone is late, misses a shift or needs an answer.',
      action: {
        label: 'Message your staff',
        icon: SquarePen,
        onPress: () => navigation.navigate('ComposeMessage'),
      },
    },
  };
  return <EmptyState icon={Inbox} title="No messages yet" {...contentByRole[role]} />;
}

export function InboxScreen() {
  const navigation = useNavigation();
  const currentAgency = useCurrentAgency();
  const today = useToday();
  const getRoute = useMessageRouting();
  const { result, loadNextPage } = useInboxMessages();
  const { item: sheetMessage, sheetProps, openSheet } = useSheetItem<Message>();

  function openMessage(message: Message): void {
    if (message.readAt === null) {
      markMessageRead(currentAgency, message.id);
    }
    const route = getRoute(message);
    if (route === null) {
      openSheet(message);
    } else {
      navigation.navigate(route);
    }
  }

  return (
    <Screen header={<InboxHeader />}>
      <QueryView result={result}>
        {(messages) => (
          <GroupedList
            sections={groupMessagesByDay(messages, today, currentAgency.agency.timezone)}
            renderItem={(message) => (
              <MessageRow
                message={message}
                isPreview={getRoute(message) === null}
                onPress={() => openMessage(message)}
              />
            )}
            header={
              messages.length > 0 && (
                <>
                  <TimezoneNote />
                  <UnreadSummary />
                </>
              )
            }
            emptyState={<EmptyInbox />}
            onRefresh={result.refetch}
            onEndReached={loadNextPage}
          />
        )}
      </QueryView>
      {sheetMessage && <MessageSheet message={sheetMessage} {...sheetProps} />}
    </Screen>
  );
}
