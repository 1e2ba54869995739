import { formatTime, getLocalDate, type Message } from '@dutymark/domain';

import { useCurrentAgency, useToday } from '../../data/currentAgency';
import { Sheet, Text } from '../../ui';
import { formatDayTitle } from './groupMessagesByDay';

interface MessageSheetProps {
  message: Message;
  isOpen: boolean;
  onClose: () => void;
}

export function MessageSheet({ message, ...sheetProps }: MessageSheetProps) {
  const { timeFormat } = useCurrentAgency();
  const day = formatDayTitle(getLocalDate(message.sentAt, timeFormat.timezone), useToday());
  return (
    <Sheet
      title={message.title}
      subtitle={`${day} · ${formatTime(message.sentAt, timeFormat)}`}
      {...sheetProps}
    >
      <Text variant="lead" selectable>
        {message.body}
      </Text>
    </Sheet>
  );
}
