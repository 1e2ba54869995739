import type { Tone } from '@dutymark/theme';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { getErrorMessage } from '../data/errorMessages';
import { useOutbox, type Delivery } from '../data/outbox';
import { useIsOnline } from '../store/connectivity';
import { requestConfirmation } from '../store/overlays';
import { Button, Row, Text, useTheme } from '../ui';

function StatusLine({ icon: Icon, tone, text }: { icon: LucideIcon; tone: Tone; text: string }) {
  const { colors } = useTheme();
  return (
    <Row gap="xs">
      <Row>
        <Icon size={14} color={colors.tones[tone].text} />
      </Row>
      <Text variant="caption" tone={tone}>
        {text}
      </Text>
    </Row>
  );
}

export function NoteDeliveryStatus({
  clientId,
  delivery,
}: {
  clientId: string;
  delivery: Delivery;
}) {
  const outbox = useOutbox();
  const isOnline = useIsOnline();

  async function discardNote(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this note?',
      message: 'It was never sent, so your agency won’t see it.',
      confirmLabel: 'Discard note',
      isDestructive: true,
    });
    if (isConfirmed) {
      await outbox.removeItem(clientId);
    }
  }

  switch (delivery.status) {
    case 'sent':
      return null;
    case 'pending':
      return isOnline ? (
        <StatusLine icon={CloudUpload} tone="neutral" text="Sending…" />
      ) : (
        <StatusLine icon={CloudOff} tone="warning" text="Will send when you’re back online" />
      );
    case 'refused':
      return (
        <>
          <StatusLine
            icon={CircleAlert}
            tone="danger"
            text={`Not sent. ${getErrorMessage(delivery)}`}
          />
          <Row gap="xl" canWrap>
            <Button
              label="Try again"
              variant="link"
              onPress={() => void outbox.retryItem(clientId)}
            />
            <Button label="Discard" variant="link" onPress={() => void discardNote()} />
          </Row>
        </>
      );
  }
}
