import { radii, spacing } from '@dutymark/theme';
import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  memo,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { registerOpenSheet } from './SheetHost';
import { useTheme } from './useTheme';

export const IsInSheetContext = createContext(false);

export interface SheetModalProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet or its screen loses focus. */
  onClose: () => void;
  /** Fills the screen instead of fitting the content. */
  isFullHeight?: boolean;
  children: ReactNode;
}

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

function Backdrop(props: BottomSheetBackdropProps) {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Dismiss"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, { backgroundColor: colors.backdrop }]}
    />
  );
}

// A render that coincides with the end of a dismissal adds the modal's portal again, permanently.
const FrozenWhenClosed = memo(
  ({ children }: Pick<SheetModalProps, 'isOpen' | 'children'>) => children,
  (_previousProps, { isOpen }) => !isOpen,
);

function SheetPresentation({ isOpen, onClose, isFullHeight = false, children }: SheetModalProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  const handleCloseRequest = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    isPresentedRef.current = true;
    const unregisterSheet = registerOpenSheet();
    const backSubscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => handleCloseRequest())
        : null;
    const unsubscribeFromBlur = navigation?.addListener('blur', () => handleCloseRequest());
    return () => {
      unregisterSheet();
      backSubscription?.remove();
      unsubscribeFromBlur?.();
      if (isPresentedRef.current) {
        isPresentedRef.current = false;
        Keyboard.dismiss();
        modal?.dismiss();
      }
    };
  }, [isOpen, navigation]);

  function handleDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  // The library ignores a `dismiss` that precedes the sheet's first layout, and opens the sheet.
  function dismissIfClosed(snapIndex: number): void {
    if (snapIndex >= 0 && !isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
  }

  return (
    <FrozenWhenClosed isOpen={isOpen}>
      <BottomSheetModal
        ref={modalRef}
        // The default merges all content into one element for VoiceOver.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        onChange={dismissIfClosed}
        onDismiss={handleDismiss}
        stackBehavior="push"
        enableDynamicSizing={!isFullHeight}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        topInset={insets.top + spacing.sm}
        keyboardBlurBehavior="restore"
        enableBlurKeyboardOnGesture
        backdropComponent={Backdrop}
        backgroundStyle={{ backgroundColor: colors.surface, borderRadius: radii.dialog }}
        handleIndicatorStyle={{ backgroundColor: colors.inputBorder }}
      >
        <IsInSheetContext value>{children}</IsInSheetContext>
      </BottomSheetModal>
    </FrozenWhenClosed>
  );
}

/** A declarative `BottomSheetModal` that Android's back button closes. */
export function SheetModal(props: SheetModalProps) {
  const [wasOpen, setWasOpen] = useState(props.isOpen);
  const [openingCount, setOpeningCount] = useState(0);
  if (props.isOpen !== wasOpen) {
    setWasOpen(props.isOpen);
    setOpeningCount(props.isOpen ? openingCount + 1 : openingCount);
  }
  // A modal ignores `present` until its dismissal completes, so each opening mounts a new one.
  return <SheetPresentation key={openingCount} {...props} />;
}
