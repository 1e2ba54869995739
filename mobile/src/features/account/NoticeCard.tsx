import type { Tone } from '@dutymark/theme';
import type { LucideIcon } from 'lucide-react-native';

import { Card, Column, IconTile, Row, Text } from '../../ui';

export interface NoticeItem {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  text: string;
}

export function NoticeCard({ items }: { items: NoticeItem[] }) {
  return (
    <Card gap="lg">
      {items.map(({ icon, tone, title, text }) => (
        <Row key={title} gap="md" align="flex-start">
          <IconTile icon={icon} tone={tone} />
          <Column isFlexible>
            <Text role="heading" variant="bodyStrong">
              {title}
            </Text>
            <Text tone="muted">{text}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
