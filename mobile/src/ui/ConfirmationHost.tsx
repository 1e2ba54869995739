import { radii, spacing } from '@dutymark/theme';
import { useEffect } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet } from 'react-native';

import { resolveConfirmation, useOverlayStore } from '../store/overlays';
import { Button } from './Button';
import { Card } from './Card';
import { Column } from './layout';
import { Text } from './Text';
import { useTheme } from './useTheme';

/** Displays the dialog of `requestConfirmation`. */
export function ConfirmationHost() {
  const { colors } = useTheme();
  const confirmation = useOverlayStore((state) => state.confirmation);

  useEffect(() => {
    if (confirmation !== null) {
      Keyboard.dismiss();
    }
  }, [confirmation]);

  if (confirmation === null) {
    return null;
  }
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS cannot present a share sheet or another dialog while this one animates out.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      onRequestClose={() => resolveConfirmation(false)}
    >
      <ScrollView
        style={{ backgroundColor: colors.backdrop }}
        contentContainerStyle={styles.backdrop}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
      >
        <Card role="alertdialog" aria-label={title} gap="xl" style={styles.dialog}>
          <Column gap="sm">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text tone="muted">{message}</Text>
          </Column>
          <Column gap="xs">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => resolveConfirmation(true)}
            />
            <Button label={cancelLabel} variant="link" onPress={() => resolveConfirmation(false)} />
          </Column>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 2 * spacing.xxl,
  },
  dialog: { padding: spacing.xl, paddingBottom: spacing.md, borderRadius: radii.dialog },
});
