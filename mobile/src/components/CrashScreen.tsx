import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { useServices } from '../services/ServicesContext';
import { Column, EmptyState, Screen } from '../ui';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { device } = useServices();
  useEffect(() => device.hideSplashScreen(), [device]);
  return (
    <Screen>
      <Column isFlexible justify="center">
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title="Something went wrong"
          message="Your clock-ins and saved notes are safe. Reload to carry on."
          action={{ label: 'Reload', onPress: resetErrorBoundary }}
        />
      </Column>
    </Screen>
  );
}
