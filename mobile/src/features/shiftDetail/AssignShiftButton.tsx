import type { Shift } from '@dutymark/domain';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';

import { AssignShiftSheet } from '../../components/AssignShiftSheet';
import { Button } from '../../ui';

export function AssignShiftButton({ shift }: { shift: Shift }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={shift.hasAbsenceReport ? 'Find cover' : 'Assign shift'}
        icon={UserSearch}
        onPress={() => setIsOpen(true)}
      />
      <AssignShiftSheet shift={shift} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
