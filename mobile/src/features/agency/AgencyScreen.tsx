import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup, Screen, ScrollContent, TitleBar } from '../../ui';

// SCAFFOLD
export function AgencyScreen() {
  const navigation = useNavigation();
  return (
    <Screen header={<TitleBar title="Agency" />}>
      <ScrollContent>
        <RowGroup>
          <ListRow title="Sites" onPress={() => navigation.navigate('Sites')} />
          <ListRow title="Audit log" onPress={() => navigation.navigate('AuditLog')} />
          <ListRow title="Account" onPress={() => navigation.navigate('Account')} />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
