import Mail from 'lucide-react-native/icons/mail';

import { Column, IconTile, Row, Text } from '../../ui';

export function EmailRow({ label, email }: { label: string; email: string }) {
  return (
    <Row gap="md">
      <IconTile icon={Mail} />
      <Column isFlexible>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="bodyStrong">{email}</Text>
      </Column>
    </Row>
  );
}
