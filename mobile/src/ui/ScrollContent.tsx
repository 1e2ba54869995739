import { spacing } from '@dutymark/theme';
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { FooterHeightContext } from './Screen';
import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => unknown;
}

/** A screen's scrolling body. It keeps the focused field above the keyboard and the footer. */
export function ScrollContent({ children, onRefresh }: ScrollContentProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={use(FooterHeightContext) + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, useContentPadding()]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
