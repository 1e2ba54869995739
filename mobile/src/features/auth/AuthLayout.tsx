import { radii, spacing, type Tone } from '@dutymark/theme';
import type { LucideIcon } from 'lucide-react-native';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, IconTile, Screen, ScrollContent, Text, useTheme } from '../../ui';

interface AuthLayoutProps {
  header?: ReactNode;
  /** Replaces the logo. */
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  children: ReactNode;
}

const MIN_REGULAR_WIDTH = 360;

function Logo() {
  const { colors } = useTheme();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[styles.logo, { backgroundColor: colors.accent }]}
    >
      <MapPinCheck size={36} color={colors.onAccent} />
    </Column>
  );
}

/** The frame of the sign-in and link screens. */
export function AuthLayout({ header, icon, tone, title, message, children }: AuthLayoutProps) {
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  return (
    <Screen header={header}>
      <ScrollContent>
        <Column gap="xl" style={[styles.content, !header && !isCompact && styles.inset]}>
          <Column gap="lg">
            {icon ? <IconTile icon={icon} tone={tone} isLarge /> : <Logo />}
            <Column gap="xs">
              <Text role="heading" variant={isCompact ? 'title' : 'display'}>
                {title}
              </Text>
              <Text variant={isCompact ? 'body' : 'lead'} tone="muted">
                {message}
              </Text>
            </Column>
          </Column>
          <Column gap="sm" style={styles.body}>
            {children}
          </Column>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { width: 64, height: 64, borderRadius: radii.card },
  content: { flexGrow: 1, paddingTop: spacing.md },
  inset: { paddingHorizontal: spacing.sm, paddingTop: spacing.xxl },
  body: { flexGrow: 1 },
});
