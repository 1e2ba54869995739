import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { AgencySwitcherSheet } from '../../components/AgencySwitcherSheet';
import { formatRole } from '../../components/formatRole';
import { PasteLinkSheet } from '../../components/PasteLinkSheet';
import { useOwnMemberships } from '../../data/agencies';
import { useCurrentAgency } from '../../data/currentAgency';
import { Avatar, IconTile, ListRow, RowGroup, Text } from '../../ui';

export function AgencyRows() {
  const navigation = useNavigation();
  const { agency, member } = useCurrentAgency();
  const canSwitch = (useOwnMemberships(member.userId).data ?? []).length > 1;
  const [openSheet, setOpenSheet] = useState<'switcher' | 'link' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <RowGroup>
        <ListRow
          title={agency.name}
          subtitle={formatRole(member)}
          leading={<Avatar name={agency.name} />}
          trailing={
            canSwitch && (
              <Text variant="action" tone="accent">
                Switch
              </Text>
            )
          }
          onPress={canSwitch ? () => setOpenSheet('switcher') : undefined}
        />
        <ListRow
          title="Join with an invite link"
          leading={<IconTile icon={Link} />}
          onPress={() => setOpenSheet('link')}
        />
        <ListRow
          title="Start a new agency"
          leading={<IconTile icon={Plus} />}
          onPress={() => navigation.navigate('RegisterAgency')}
        />
      </RowGroup>
      <AgencySwitcherSheet isOpen={openSheet === 'switcher'} onClose={closeSheet} />
      <PasteLinkSheet isOpen={openSheet === 'link'} onClose={closeSheet} />
    </>
  );
}
