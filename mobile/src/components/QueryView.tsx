import { formatDuration, MINUTE_MS } from '@dutymark/domain';
import { spacing } from '@dutymark/theme';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../data/errorMessages';
import { getErrorDetails } from '../data/errors';
import { convertToDeviceTime, useNowSelector } from '../data/serverTime';
import type { LiveResult } from '../data/useLiveQuery';
import { Banner, Column, EmptyState, RowsSkeleton, ScrollContent } from '../ui';

function isOfflineError(error: unknown): boolean {
  return getErrorDetails(error).reason === 'offline';
}

export function LoadError({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const presentation = isOfflineError(error)
    ? ({
        icon: CloudOff,
        tone: 'neutral',
        title: 'You’re offline',
        message: 'This will load as soon as you’re back online.',
      } as const)
    : ({
        icon: TriangleAlert,
        tone: 'danger',
        title: 'Couldn’t load this',
        message: getErrorMessage(error),
      } as const);
  return (
    <EmptyState
      {...presentation}
      action={{ label: 'Try again', variant: 'secondary', onPress: onRetry }}
    />
  );
}

export function StaleBanner({ result }: { result: LiveResult<unknown> }) {
  const ageMin = useNowSelector((now) =>
    Math.floor((convertToDeviceTime(now) - result.updatedAt) / MINUTE_MS),
  );
  const isOffline = isOfflineError(result.error);
  const age = ageMin < 1 ? 'just now' : `${formatDuration(ageMin)} ago`;
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      message={`${isOffline ? 'You’re offline' : 'Can’t refresh'}. Last updated ${age}.`}
      action={isOffline ? undefined : { label: 'Retry', onPress: result.refetch }}
    />
  );
}

interface QueryViewProps<Data> {
  result: LiveResult<Data>;
  /** In the shape of the content; the default is a list of rows. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A screen's body in each state of `result`: loading, failed, offline, stale or live. */
export function QueryView<Data>({
  result,
  skeleton = <RowsSkeleton />,
  children,
}: QueryViewProps<Data>) {
  const { data, error, refetch } = result;
  const isAccessRevoked = getErrorDetails(error).reason === 'permission_denied';

  if (data === undefined || isAccessRevoked) {
    return (
      <ScrollContent>
        {error ? (
          <LoadError error={error} onRetry={refetch} />
        ) : (
          <Column accessible role="progressbar" aria-label="Loading" gap="md">
            {skeleton}
          </Column>
        )}
      </ScrollContent>
    );
  }
  return (
    <>
      {error && (
        <View style={styles.banner}>
          <StaleBanner result={result} />
        </View>
      )}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
