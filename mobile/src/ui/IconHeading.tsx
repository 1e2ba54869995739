import type { Tone } from '@dutymark/theme';
import type { LucideIcon } from 'lucide-react-native';

import { IconTile } from './IconTile';
import { Column, Row } from './layout';
import { Text } from './Text';

interface IconHeadingProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

/** A heading and its explanation, for the top of a `Card`. */
export function IconHeading({ icon, tone, title, message }: IconHeadingProps) {
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} tone={tone} />
      <Column isFlexible>
        <Text role="heading" aria-live="polite" variant="bodyStrong">
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {message}
        </Text>
      </Column>
    </Row>
  );
}
