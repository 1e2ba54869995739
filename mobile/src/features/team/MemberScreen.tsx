import { isSchedulable } from '@dutymark/domain';
import UserX from 'lucide-react-native/icons/user-x';

import { QueryView } from '../../components/QueryView';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { useMembers } from '../../data/members';
import type { ScreenProps } from '../../routes';
import { EmptyState, NavigationBar, Screen, ScrollContent } from '../../ui';
import { EditMemberButton } from './EditMemberButton';
import { MemberActions } from './MemberActions';
import { MemberProfile } from './MemberProfile';
import { UpcomingShifts } from './UpcomingShifts';

export function MemberScreen({ route }: ScreenProps<'Member'>) {
  const membersResult = useMembers();
  const member = membersResult.data?.find(({ userId }) => userId === route.params.userId);

  return (
    <Screen
      header={
        <NavigationBar
          title="Team member"
          actions={member && <EditMemberButton member={member} />}
        />
      }
    >
      <QueryView result={membersResult}>
        {() =>
          member ? (
            <ScrollContent onRefresh={membersResult.refetch}>
              <ReadOnlyBanner />
              <MemberProfile member={member} />
              {isSchedulable(member) && <UpcomingShifts staffUserId={member.userId} />}
              <MemberActions member={member} />
            </ScrollContent>
          ) : (
            <EmptyState
              icon={UserX}
              tone="neutral"
              title="Person not found"
              message="They aren’t on this agency’s staff list."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
