import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { create } from 'zustand';

import { Column } from './layout';

const useOpenSheetCount = create(() => 0);

/** Hides the host's content from screen readers until the returned function is called. */
export function registerOpenSheet(): () => void {
  useOpenSheetCount.setState((count) => count + 1);
  return () => useOpenSheetCount.setState((count) => count - 1);
}

/** Displays sheets above `children`. */
export function SheetHost({ children }: { children: ReactNode }) {
  const hasOpenSheet = useOpenSheetCount((count) => count > 0);
  return (
    <BottomSheetModalProvider>
      {/* A sheet's `aria-modal` hides only its siblings on iOS and has no effect on Android. */}
      <Column
        isFlexible
        accessibilityElementsHidden={hasOpenSheet}
        importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
        // View flattening would reparent the native screens whenever those two props change.
        collapsable={false}
      >
        {children}
      </Column>
    </BottomSheetModalProvider>
  );
}
