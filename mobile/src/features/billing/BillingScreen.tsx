import { countUsedSeats, type Membership, type PlanTier } from '@dutymark/domain';
import { useQuery } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';

import { PlanRequestBanner } from '../../components/PlanRequestBanner';
import { PlanWarningBanner } from '../../components/PlanWarningBanner';
import { QueryView } from '../../components/QueryView';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { useCurrentAgency } from '../../data/currentAgency';
import { useMembers } from '../../data/members';
import { useCallable } from '../../data/useCallable';
import { Banner, CardSkeleton, NavigationBar, RowsSkeleton, Screen, ScrollContent } from '../../ui';
import { CurrentPlanCard } from './CurrentPlanCard';
import { TierActions } from './TierActions';
import { TierList } from './TierList';

function OwnerOnlyBanner({ members }: { members: Membership[] }) {
  const owner = members.find(({ isOwner }) => isOwner);
  return (
    owner && (
      <Banner
        tone="neutral"
        icon={Info}
        message={`Only ${owner.name}, the billing owner, can change the plan.`}
      />
    )
  );
}

export function BillingScreen() {
  const { agency, member } = useCurrentAgency();
  const membersResult = useMembers();
  const [chosenTier, setChosenTier] = useState<PlanTier | null>(null);
  const selectedTier = chosenTier ?? agency.requestedTier ?? agency.planTier;
  const refreshPlan = useCallable('refreshPlan');
  // This also runs on return from the hosted billing page; the agency's listener shows the result.
  const planRefresh = useQuery({ queryKey: ['plan', agency.id], queryFn: () => refreshPlan({}) });

  return (
    <Screen
      header={<NavigationBar title="Billing" />}
      footer={member.isOwner && membersResult.data && <TierActions tier={selectedTier} />}
    >
      <QueryView
        result={membersResult}
        skeleton={
          <>
            <CardSkeleton />
            <RowsSkeleton rowCount={4} />
          </>
        }
      >
        {(members) => (
          <ScrollContent onRefresh={planRefresh.refetch}>
            {planRefresh.isError && membersResult.error === null && (
              <Banner
                tone="warning"
                message="We couldn’t check for billing changes, so this may be out of date."
                action={{ label: 'Retry', onPress: () => void planRefresh.refetch() }}
              />
            )}
            <ReadOnlyBanner />
            <PlanWarningBanner />
            <PlanRequestBanner />
            <CurrentPlanCard usedSeatCount={countUsedSeats(members)} />
            {!member.isOwner && <OwnerOnlyBanner members={members} />}
            <TierList
              usedSeatCount={countUsedSeats(members)}
              selectedTier={selectedTier}
              onSelect={setChosenTier}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
