import type { Role } from '@dutymark/domain';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';

import { useCurrentAgency } from '../data/currentAgency';
import {
  useNotificationStatus,
  useRequestNotificationPermission,
} from '../data/notificationStatus';
import { PERSISTED_KEY_PREFIX } from '../data/queryCache';
import { Button, Card, IconHeading, Row } from '../ui';

const DISMISSAL_QUERY_KEY = [PERSISTED_KEY_PREFIX, 'isNotificationPromptDismissed'];

const EXPLANATIONS: Record<Role, { title: string; message: string }> = {
  staff: {
    title: 'Never miss a clock-in',
    message: 'Get reminders before each shift, and messages from your agency.',
  },
  admin: {
    title: 'Know when a shift needs you',
    message: 'Get a notification when someone is late, misses a shift or can’t make it.',
  },
};

/** Explains notifications before the system prompt, which the phone shows only once. */
export function NotificationPrompt() {
  const queryClient = useQueryClient();
  const { title, message } = EXPLANATIONS[useCurrentAgency().member.role];
  const status = useNotificationStatus();
  const permissionRequest = useRequestNotificationPermission();
  const { data: isDismissed } = useQuery<boolean>({
    queryKey: DISMISSAL_QUERY_KEY,
    queryFn: skipToken,
  });

  if (status?.permission !== 'undetermined' || isDismissed) {
    return null;
  }
  return (
    <Card gap="md">
      <IconHeading icon={BellRing} title={title} message={message} />
      <Row gap="sm">
        <Button
          label="Not now"
          variant="secondary"
          size="small"
          isFlexible
          onPress={() => queryClient.setQueryData(DISMISSAL_QUERY_KEY, true)}
        />
        <Button
          label="Turn on"
          accessibilityLabel="Turn on notifications"
          size="small"
          isFlexible
          isBusy={permissionRequest.isPending}
          onPress={permissionRequest.run}
        />
      </Row>
    </Card>
  );
}
