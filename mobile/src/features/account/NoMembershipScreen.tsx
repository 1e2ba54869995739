import Building2 from 'lucide-react-native/icons/building-2';
import Link from 'lucide-react-native/icons/link';
import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark';
import { useEffect, useState } from 'react';

import { PasteLinkSheet } from '../../components/PasteLinkSheet';
import { RefusedItemList } from '../../components/RefusedItemList';
import { useAccountEmail } from '../../data/authentication';
import type { ScreenProps } from '../../routes';
import { useServices } from '../../services/ServicesContext';
import {
  Card,
  EmptyState,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  TitleBar,
} from '../../ui';
import { PersonalDataRows } from './PersonalDataRows';
import { SignOutButton } from './SignOutButton';

export function NoMembershipScreen({ navigation }: ScreenProps<'NoMembership'>) {
  const { push } = useServices();
  const accountEmail = useAccountEmail();
  const [isPasteOpen, setIsPasteOpen] = useState(false);

  // A deactivated worker's reminders are still scheduled on the phone.
  useEffect(() => void push.clearNotifications(), [push]);

  return (
    <Screen header={<TitleBar title="No agency" caption={accountEmail ?? undefined} />}>
      <ScrollContent>
        <RefusedItemList />
        <Card isFlush>
          <EmptyState
            icon={MailQuestionMark}
            title="Ask your agency for an invite."
            message="You aren’t on any agency’s team. If you were before, an admin can reactivate you."
            action={{
              label: 'I have an invite link',
              icon: Link,
              onPress: () => setIsPasteOpen(true),
            }}
          />
        </Card>
        <RowGroup>
          <ListRow
            title="Start your own agency"
            subtitle="14 days free, no card needed"
            leading={<IconTile icon={Building2} />}
            onPress={() => navigation.navigate('RegisterAgency')}
          />
        </RowGroup>
        <PersonalDataRows />
        <SignOutButton />
      </ScrollContent>
      <PasteLinkSheet isOpen={isPasteOpen} onClose={() => setIsPasteOpen(false)} />
    </Screen>
  );
}
