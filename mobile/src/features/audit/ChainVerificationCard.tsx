import { formatCount, type Membership } from '@dutymark/domain';
import { sumBy } from 'es-toolkit';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { getErrorMessage } from '../../data/errorMessages';
import { Banner, Button, Card, IconHeading, ProgressBar } from '../../ui';
import { useChainVerification, type MemberVerification } from './useChainVerification';

const IDLE_SUMMARY = {
  icon: Shield,
  tone: 'accent',
  title: 'Tamper-evident records',
  message: 'Check that no clock record, from any period, was edited, removed or reordered.',
} as const;

function formatPersonCount(count: number): string {
  return formatCount(count, 'person', 'people');
}

function summarizeProgress(completedCount: number, totalCount: number) {
  const message = `${completedCount} of ${formatPersonCount(totalCount)} checked`;
  return { ...IDLE_SUMMARY, title: 'Checking records', message };
}

function summarizeResults(results: MemberVerification[] | null) {
  if (results === null) {
    return IDLE_SUMMARY;
  }
  const failureCount = results.filter(({ isValid }) => !isValid).length;
  if (failureCount > 0) {
    const message = `The records of ${formatPersonCount(failureCount)} were changed outside Dutymark. Compare them with an earlier export.`;
    return { icon: ShieldAlert, tone: 'danger', title: 'Records changed', message } as const;
  }
  const totalEventCount = sumBy(results, ({ eventCount }) => eventCount);
  const message = `${formatCount(totalEventCount, 'record')} checked. None was edited, removed or reordered.`;
  return { icon: ShieldCheck, tone: 'success', title: 'Records intact', message } as const;
}

interface ChainVerificationCardProps {
  members: Membership[];
  actionLabel: string;
}

export function ChainVerificationCard({ members, actionLabel }: ChainVerificationCardProps) {
  const { startVerification, isRunning, completedCount, results, error } =
    useChainVerification(members);
  const { icon, tone, title, message } = isRunning
    ? summarizeProgress(completedCount, members.length)
    : summarizeResults(results);
  const failures = results?.filter(({ isValid }) => !isValid) ?? [];

  return (
    <Card gap="md">
      <IconHeading icon={icon} tone={tone} title={title} message={message} />
      {isRunning ? (
        <ProgressBar label={title} fraction={completedCount / members.length} />
      ) : (
        <>
          {failures.map(({ member, firstInvalidSequence }) => (
            <Banner
              key={member.userId}
              tone="danger"
              title={member.name}
              message={`The first problem is at record ${firstInvalidSequence}.`}
            />
          ))}
          {error && <Banner tone="warning" title="Not checked" message={getErrorMessage(error)} />}
          <Button
            label={actionLabel}
            variant="secondary"
            size="small"
            onPress={startVerification}
          />
        </>
      )}
    </Card>
  );
}
