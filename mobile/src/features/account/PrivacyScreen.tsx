import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import User from 'lucide-react-native/icons/user';

import { Banner, NavigationBar, Screen, ScrollContent, SectionHeading } from '../../ui';
import { NoticeCard, type NoticeItem } from './NoticeCard';

const COLLECTION_ITEMS: NoticeItem[] = [
  {
    icon: MapPin,
    title: 'Your location',
    text: 'One position each time you clock in or out, or report that you can’t. Admins can also use their location to place a site.',
  },
  {
    icon: Clock,
    title: 'Your shifts',
    text: 'Clock times, notes, requests and hours. Each clock-in and clock-out also records your phone’s model, identifier, clock, and system and app versions.',
  },
  {
    icon: User,
    title: 'Your details',
    text: 'Your name and email, and any phone number or payroll ID that your agency adds.',
  },
];

const USAGE_ITEMS: NoticeItem[] = [
  {
    icon: Eye,
    title: 'Who sees it',
    text: 'You and your agency’s admins, to run shifts and pay you. Other staff and other agencies can’t. There are no ads or analytics. Maps come from Google, which sees the area shown.',
  },
  {
    icon: Archive,
    title: 'How it’s kept',
    text: 'Clock-ins and notes can’t be edited or removed in Dutymark. Any change to your hours is shown to you, with who made it and why.',
  },
  {
    icon: SlidersHorizontal,
    title: 'Your choices',
    text: 'You can delete your account from Account. Your agency keeps its employment records, so ask it for a copy or how long it keeps them.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen header={<NavigationBar title="Privacy notice" />}>
      <ScrollContent>
        <Banner
          tone="accent"
          icon={ShieldCheck}
          title="Dutymark doesn’t follow you around"
          message="It never reads your location in the background."
        />
        <SectionHeading title="What’s recorded" />
        <NoticeCard items={COLLECTION_ITEMS} />
        <SectionHeading title="What happens to it" />
        <NoticeCard items={USAGE_ITEMS} />
      </ScrollContent>
    </Screen>
  );
}
