import Send from 'lucide-react-native/icons/send';

import { CountProgress } from '../../components/CountProgress';
import { Card, EmptyState, ScrollContent } from '../../ui';

export function ImportProgress(counts: { processedCount: number; totalCount: number }) {
  return (
    <ScrollContent>
      <EmptyState
        icon={Send}
        title="Sending invites"
        message="Keep the app open until this finishes."
      />
      <Card>
        <CountProgress label="Inviting" {...counts} />
      </Card>
    </ScrollContent>
  );
}
