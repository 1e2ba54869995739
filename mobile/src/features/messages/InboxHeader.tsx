import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';

import { useCurrentAgency } from '../../data/currentAgency';
import { IconButton, NavigationBar, TitleBar } from '../../ui';

/** The inbox is a tab for staff and a pushed screen for admins. */
export function InboxHeader() {
  const navigation = useNavigation();
  const { agency, member } = useCurrentAgency();
  if (member.role === 'staff') {
    return <TitleBar title="Inbox" caption={agency.name} />;
  }
  return (
    <NavigationBar
      title="Inbox"
      actions={
        <IconButton
          label="New message"
          icon={SquarePen}
          variant="primary"
          onPress={() => navigation.navigate('ComposeMessage')}
        />
      }
    />
  );
}
