import { spacing } from '@dutymark/theme';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { SheetModal, type SheetModalProps } from './SheetModal';
import { Text } from './Text';

interface SheetHeadingProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

export function SheetHeading({ title, subtitle, onClose }: SheetHeadingProps) {
  return (
    <Row gap="md">
      <Column isFlexible>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      <IconButton label="Close sheet" icon={X} onPress={onClose} />
    </Row>
  );
}

/**
 * A bottom sheet for short forms and menus. Its children unmount when it closes, so keep form
 * state in the component that renders the sheet; typed text then survives a dismissal.
 * Use `FormInput` for text: props reach the sheet's portal one render late, which drops keystrokes.
 */
export function Sheet({
  title,
  subtitle,
  children,
  ...modalProps
}: SheetModalProps & SheetHeadingProps) {
  const insets = useSafeAreaInsets();
  return (
    <SheetModal {...modalProps}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={modalProps.onClose}
          gap="lg"
          style={{ paddingHorizontal: spacing.gutter, paddingBottom: insets.bottom + spacing.md }}
        >
          <SheetHeading title={title} subtitle={subtitle} onClose={modalProps.onClose} />
          {children}
        </Column>
      </BottomSheetScrollView>
    </SheetModal>
  );
}
