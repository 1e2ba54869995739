import { useEffect, type ReactNode } from 'react';

import { QueryView } from '../components/QueryView';
import type { LiveResult } from '../data/useLiveQuery';
import { useServices } from '../services/ServicesContext';
import { CardSkeleton, RowsSkeleton, Screen, TitleBar } from '../ui';

interface StartupScreenProps {
  result: LiveResult<unknown>;
  /** Displayed when `result` has failed. */
  errorFooter?: ReactNode;
}

/** The loading and error states of the data that the navigators need. */
export function StartupScreen({ result, errorFooter }: StartupScreenProps) {
  const { device } = useServices();
  useEffect(() => device.hideSplashScreen(), [device]);
  return (
    <Screen header={<TitleBar title="Dutymark" />} footer={result.error && errorFooter}>
      <QueryView
        result={{ ...result, data: undefined }}
        skeleton={
          <>
            <CardSkeleton />
            <RowsSkeleton />
          </>
        }
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
