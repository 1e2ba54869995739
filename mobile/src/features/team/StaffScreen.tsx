import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { QueryView } from '../../components/QueryView';
import { useCurrentAgency } from '../../data/currentAgency';
import { useMembers } from '../../data/members';
import { CardSkeleton, IconButton, RowsSkeleton, Screen, TitleBar } from '../../ui';
import { StaffList } from './StaffList';

export function StaffScreen() {
  const navigation = useNavigation();
  const { agency } = useCurrentAgency();
  const membersResult = useMembers();
  const actions = (
    <>
      <IconButton
        label="Paste a list"
        icon={ClipboardPaste}
        onPress={() => navigation.navigate('ImportStaff')}
      />
      <IconButton
        label="Invite"
        icon={UserPlus}
        variant="primary"
        onPress={() => navigation.navigate('InviteMember')}
      />
    </>
  );

  return (
    <Screen header={<TitleBar title="Staff" caption={agency.name} actions={actions} />}>
      <QueryView
        result={membersResult}
        skeleton={
          <>
            <CardSkeleton />
            <RowsSkeleton />
          </>
        }
      >
        {(members) => <StaffList members={members} onRefresh={membersResult.refetch} />}
      </QueryView>
    </Screen>
  );
}
