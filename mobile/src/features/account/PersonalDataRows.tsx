import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';

import { IconTile, ListRow, RowGroup } from '../../ui';

export function PersonalDataRows() {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        title="Privacy notice"
        leading={<IconTile icon={ShieldCheck} />}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        title="Delete account"
        titleTone="danger"
        leading={<IconTile icon={Trash} tone="danger" />}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </RowGroup>
  );
}
