import { formatCount, PLAN_TIER_LABELS } from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { AgencySwitcherSheet } from '../../components/AgencySwitcherSheet';
import { PlanBadge } from '../../components/PlanBadge';
import { PlanWarningBanner } from '../../components/PlanWarningBanner';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { useOwnMemberships } from '../../data/agencies';
import { useCurrentAgency } from '../../data/currentAgency';
import { useSites } from '../../data/sites';
import {
  Avatar,
  IconButton,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  SectionHeading,
  TitleBar,
} from '../../ui';

export function AgencyScreen() {
  const navigation = useNavigation();
  const { agency, member } = useCurrentAgency();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const agencyCount = useOwnMemberships(member.userId).data?.length ?? 1;
  const siteCount = useSites().data?.filter(({ archived }) => !archived).length ?? 0;

  return (
    <Screen
      header={
        <TitleBar
          title="Agency"
          caption={agency.name}
          actions={
            agencyCount > 1 && (
              <IconButton
                label="Switch agency"
                icon={ArrowLeftRight}
                onPress={() => setIsSwitcherOpen(true)}
              />
            )
          }
        />
      }
    >
      <ScrollContent>
        <ReadOnlyBanner />
        <PlanWarningBanner />
        <RowGroup>
          <ListRow
            title="Sites"
            subtitle={siteCount > 0 ? formatCount(siteCount, 'site') : 'Where your staff clock in'}
            leading={<IconTile icon={MapPin} />}
            onPress={() => navigation.navigate('Sites')}
          />
          <ListRow
            title="Audit log"
            subtitle="Every clock-in and clock-out"
            leading={<IconTile icon={ShieldCheck} />}
            onPress={() => navigation.navigate('AuditLog')}
          />
        </RowGroup>
        <SectionHeading title="Manage" />
        <RowGroup>
          <ListRow
            title="Billing"
            subtitle={`${PLAN_TIER_LABELS[agency.planTier]} plan`}
            leading={<IconTile icon={CreditCard} />}
            trailing={<PlanBadge />}
            onPress={() => navigation.navigate('Billing')}
          />
          <ListRow
            title="Settings"
            subtitle="Name and time zone"
            leading={<IconTile icon={Settings} />}
            onPress={() => navigation.navigate('AgencySettings')}
          />
        </RowGroup>
        <SectionHeading title="You" />
        <RowGroup>
          <ListRow
            title="Account"
            subtitle={member.email}
            leading={<Avatar name={member.name} />}
            onPress={() => navigation.navigate('Account')}
          />
        </RowGroup>
      </ScrollContent>
      <AgencySwitcherSheet isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </Screen>
  );
}
