import { formatDistance, type Site } from '@dutymark/domain';
import Archive from 'lucide-react-native/icons/archive';
import Building2 from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';

import { QueryView } from '../../components/QueryView';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { useSites } from '../../data/sites';
import { useIsReadOnly } from '../../data/useIsReadOnly';
import type { ScreenProps } from '../../routes';
import {
  EmptyState,
  GroupedList,
  IconButton,
  IconTile,
  ListRow,
  NavigationBar,
  Screen,
} from '../../ui';

function groupSites(sites: Site[]) {
  return [
    { key: 'active', items: sites.filter((site) => !site.archived) },
    { key: 'archived', title: 'Archived', items: sites.filter((site) => site.archived) },
  ];
}

export function SitesScreen({ navigation }: ScreenProps<'Sites'>) {
  const sitesResult = useSites();
  const isReadOnly = useIsReadOnly();
  const addSiteAction = {
    label: 'Add a site',
    icon: Plus,
    onPress: () => navigation.navigate('SiteForm'),
  };

  return (
    <Screen
      header={
        <NavigationBar
          title="Sites"
          actions={<IconButton {...addSiteAction} label="New site" variant="primary" />}
        />
      }
    >
      <QueryView result={sitesResult}>
        {(sites) => (
          <GroupedList
            sections={groupSites(sites)}
            header={isReadOnly && <ReadOnlyBanner />}
            onRefresh={sitesResult.refetch}
            renderItem={(site) => (
              <ListRow
                title={site.name}
                subtitle={`${site.address} · ${formatDistance(site.radiusM)} radius`}
                leading={
                  site.archived ? (
                    <IconTile icon={Archive} tone="neutral" />
                  ) : (
                    <IconTile icon={Building2} />
                  )
                }

                onPress={() => navigation.navigate('SiteForm', { siteId: site.id })}
              />
            )}
            emptyState={
              <EmptyState
                icon={Building2}
                title="No sites yet"
                message="Add the places where your staff work, so they can clock in there."
                action={addSiteAction}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
