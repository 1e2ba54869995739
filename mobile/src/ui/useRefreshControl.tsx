import { delay } from 'es-toolkit';
import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from './useTheme';

const MIN_SPINNER_DURATION_MS = 600;

export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh?.(), delay(MIN_SPINNER_DURATION_MS)]);
    setIsRefreshing(false);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => void refreshContent()}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
