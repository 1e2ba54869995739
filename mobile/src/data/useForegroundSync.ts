import { SECOND_MS } from '@dutymark/domain';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Services } from '../services/services';
import { reconnectFirestore } from './reconnectFirestore';

/** A shorter absence, such as a permission prompt, leaves the app's connections open. */
const MIN_SUSPENSION_MS = 30 * SECOND_MS;

/** Passes foreground changes to React Query, and reconnects Firestore after a suspension. */
export function useForegroundSync({ firebase: { firestore } }: Services): void {
  useEffect(() => {
    let backgroundedAt: number | null = null;
    // Android can destroy and recreate the activity while the JavaScript runtime keeps its state.
    focusManager.setFocused(AppState.currentState !== 'background');

    function handleForeground(): void {
      const wasSuspended =
        backgroundedAt !== null && Date.now() - backgroundedAt >= MIN_SUSPENSION_MS;
      backgroundedAt = null;
      if (wasSuspended) {
        // Firestore reports its listeners as current until the dead connection times out.
        reconnectFirestore(firestore);
      }
    }

    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        handleForeground();
      } else {
        backgroundedAt ??= Date.now();
      }
      focusManager.setFocused(appState === 'active');
    });
    return () => subscription.remove();
  }, [firestore]);
}
