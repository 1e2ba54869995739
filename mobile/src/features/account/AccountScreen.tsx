import { useRoute } from '@react-navigation/native';

import { NotificationSettings } from '../../components/NotificationSettings';
import { RefusedItemList } from '../../components/RefusedItemList';
import { NavigationBar, Screen, ScrollContent, SectionHeading, TitleBar } from '../../ui';
import { AgencyRows } from './AgencyRows';
import { LocationAccessCard } from './LocationAccessCard';
import { PersonalDataRows } from './PersonalDataRows';
import { ProfileRows } from './ProfileRows';
import { SignOutButton } from './SignOutButton';

export function AccountScreen() {
  const Header = useRoute().name === 'AccountTab' ? TitleBar : NavigationBar;
  return (
    <Screen header={<Header title="Account" />}>
      <ScrollContent>
        <ProfileRows />
        <RefusedItemList />
        <SectionHeading title="Location" />
        <LocationAccessCard />
        <NotificationSettings />
        <SectionHeading title="Agencies" />
        <AgencyRows />
        <SectionHeading title="Your data" />
        <PersonalDataRows />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
