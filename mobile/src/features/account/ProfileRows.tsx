import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';

import { Avatar, IconTile, ListRow, RowGroup } from '../../ui';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { EditNameSheet } from './EditNameSheet';
import { useProfile } from './useProfile';

export function ProfileRows() {
  const { name, email, saveName } = useProfile();
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <RowGroup>
        <ListRow
          title={name}
          subtitle={email}
          leading={<Avatar name={name} />}
          onPress={() => setOpenSheet('name')}
        />
        <ListRow
          title="Change password"
          leading={<IconTile icon={KeyRound} />}
          onPress={() => setOpenSheet('password')}
        />
      </RowGroup>
      <EditNameSheet
        name={name}
        onSave={saveName}
        isOpen={openSheet === 'name'}
        onClose={closeSheet}
      />
      <ChangePasswordSheet email={email} isOpen={openSheet === 'password'} onClose={closeSheet} />
    </>
  );
}
