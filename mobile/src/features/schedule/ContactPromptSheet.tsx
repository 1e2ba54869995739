import type { Membership } from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { ContactButtons } from '../../components/ContactButtons';
import { useMembers } from '../../data/members';
import { closeContactPrompt, useContactPromptStore } from '../../store/contactPrompt';
import { Avatar, Button, ListRow, RowGroup, RowsSkeleton, Sheet, Text } from '../../ui';

function useIsComposerFocused(): boolean {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => navigation.addListener('state', onChange),
    [navigation],
  );
  return useSyncExternalStore(
    subscribe,
    () => navigation.getState()?.routes.at(-1)?.name === 'ComposeMessage',
  );
}

function ContactRow({ member }: { member: Membership }) {
  const { name, phone, status } = member;
  return (
    <ListRow
      title={name}
      subtitle={status === 'invited' ? 'Hasn’t joined the app yet' : (phone ?? 'No phone number')}
      leading={<Avatar name={name} />}
      actions={<ContactButtons member={member} />}
    />
  );
}

function ContactList({ userIds }: { userIds: string[] }) {
  const members = useMembers().data?.filter(({ userId }) => userIds.includes(userId));
  if (members === undefined) {
    return <RowsSkeleton rowCount={userIds.length} />;
  }
  return (
    <RowGroup>
      {members.map((member) => (
        <ContactRow key={member.userId} member={member} />
      ))}
    </RowGroup>
  );
}

/** Displays the prompt of `showShiftChangeResult`. It reopens when the composer closes. */
export function ContactPromptSheet() {
  const { isOpen, title, userIds } = useContactPromptStore();
  const isComposerFocused = useIsComposerFocused();
  useEffect(() => closeContactPrompt, []);

  return (
    <Sheet title={title} isOpen={isOpen && !isComposerFocused} onClose={closeContactPrompt}>
      <Text tone="muted">
        The change is in their inbox. With less than 24 hours’ notice, it’s worth checking that
        they’ve seen it.
      </Text>
      <ContactList userIds={userIds} />
      <Button label="Done" onPress={closeContactPrompt} />
    </Sheet>
  );
}
