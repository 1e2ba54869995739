import Send from 'lucide-react-native/icons/send';

import { Card, EmptyState, ProgressBar, ScrollContent, Text } from '../../ui';

interface ImportProgressProps {
  processedCount: number;
  totalCount: number;
}

export function ImportProgress({ processedCount, totalCount }: ImportProgressProps) {
  return (
    <ScrollContent>
      <EmptyState
        icon={Send}
        title="Sending invites"
        message="Keep the app open until this finishes."
      />
      <Card gap="md">
        <Text variant="bodyStrong" isTabular>
          {processedCount} of {totalCount} invited
        </Text>
        <ProgressBar label="Invites sent" fraction={processedCount / Math.max(totalCount, 1)} />
      </Card>
    </ScrollContent>
  );
}
