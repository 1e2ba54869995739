import { sizes, spacing } from '@dutymark/theme';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { StyleSheet } from 'react-native';

import { useCurrentAgency } from '../../data/currentAgency';
import { MAX_UNREAD_COUNT, useUnreadMessages } from '../../data/unreadMessages';
import { useAction } from '../../data/useAction';
import { Badge, Button, Row } from '../../ui';
import { markAllMessagesRead } from './inboxMessages';

export function UnreadSummary() {
  const currentAgency = useCurrentAgency();
  const unreadCount = useUnreadMessages().data?.length;
  const markAllAction = useAction(() => markAllMessagesRead(currentAgency));
  const countText = unreadCount === MAX_UNREAD_COUNT ? `${unreadCount - 1}+` : unreadCount;

  return (
    <Row gap="sm" justify="space-between" canWrap style={styles.row}>
      {unreadCount === 0 && <Badge label="All caught up" tone="neutral" icon={CheckCheck} />}
      {Boolean(unreadCount) && (
        <>
          <Badge label={`${countText} unread`} tone="accent" hasDot />
          <Button
            label="Mark all read"
            variant="link"
            icon={CheckCheck}
            isBusy={markAllAction.isPending}
            onPress={markAllAction.run}
          />
        </>
      )}
    </Row>
  );
}

// The row keeps the button's height without the button, so the list does not shift.
const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, alignContent: 'center', marginBottom: -spacing.sm },
});
