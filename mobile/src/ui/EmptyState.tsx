import { spacing, type Tone } from '@dutymark/theme';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Column } from './layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <IconTile icon={icon} tone={tone} isLarge />
      <Column gap="xs" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text tone="muted" align="center">
          {message}
        </Text>
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button {...action} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.xl, paddingVertical: 2 * spacing.xl },
  text: { alignSelf: 'stretch' },
  action: { minWidth: 180, maxWidth: '100%', marginTop: spacing.xs },
});
