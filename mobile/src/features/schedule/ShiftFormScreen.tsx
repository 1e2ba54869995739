import { isSchedulable, type Membership, type Shift, type Site } from '@dutymark/domain';
import Building2 from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { QueryView } from '../../components/QueryView';
import { combineResults } from '../../data/combineResults';
import { useCurrentAgency, useToday } from '../../data/currentAgency';
import { useMembers } from '../../data/members';
import { getServerNow } from '../../data/serverTime';
import { useShift } from '../../data/shifts';
import { useSites } from '../../data/sites';
import type { LiveResult } from '../../data/useLiveQuery';
import type { ScreenProps } from '../../routes';
import { EmptyState, NavigationBar, Screen, ScrollContent } from '../../ui';
import { ShiftForm } from './ShiftForm';
import { getDefaultInterval, type ShiftTemplate } from './shiftFormValues';

type ShiftFormScreenProps = ScreenProps<'ShiftForm'>;

/** Clears an archived site and a deactivated worker, and preselects an agency's only site. */
function restrictTemplate(
  template: ShiftTemplate,
  sites: Site[],
  members: Membership[],
): ShiftTemplate {
  const site = sites.length === 1 ? sites[0] : sites.find(({ id }) => id === template.siteId);
  const assignee = members.filter(isSchedulable).find(({ id }) => id === template.staffUserId);
  return { ...template, siteId: site?.id ?? '', staffUserId: assignee?.userId ?? null };
}

function ShiftFormLoader({
  navigation,
  route: { params = {} },
  shiftResult,
}: ShiftFormScreenProps & { shiftResult?: LiveResult<Shift | null> }) {
  const { timezone } = useCurrentAgency().agency;
  const today = useToday();
  const result = combineResults<{ sites: Site[]; members: Membership[]; shift?: Shift | null }>({
    sites: useSites(),
    members: useMembers(),
    ...(shiftResult && { shift: shiftResult }),
  });
  const { sites = [], members = [], shift } = result.data ?? {};
  const activeSites = sites.filter(({ archived }) => !archived);
  const creationTitle = params.duplicateShiftId ? 'Duplicate shift' : 'New shift';
  const title = params.shiftId ? 'Edit shift' : creationTitle;

  if (activeSites.length === 0) {
    return (
      <Screen header={<NavigationBar title={title} isModal />}>
        <QueryView result={result}>
          {() => (
            <ScrollContent>
              <EmptyState
                icon={Building2}
                title="Add a site first"
                message="Every shift is at a site, so staff can clock in there."
                action={{
                  label: 'Add a site',
                  icon: Plus,
                  onPress: () => navigation.navigate('SiteForm'),
                }}
              />
            </ScrollContent>
          )}
        </QueryView>
      </Screen>
    );
  }

  const editedShift = params.shiftId && shift ? shift : undefined;
  const template = shift ?? {
    ...getDefaultInterval(params.date ?? today, timezone, getServerNow()),
    siteId: params.siteId ?? '',
    staffUserId: params.staffUserId ?? null,
    isOffered: false,
    unpaidBreakMin: 0,
    instructions: null,
  };
  return (
    <ShiftForm
      title={title}
      template={editedShift ?? restrictTemplate(template, activeSites, members)}
      editedShift={editedShift}
      sites={activeSites}
      members={members}
    />
  );
}

function StoredShiftFormLoader({ shiftId, ...props }: ShiftFormScreenProps & { shiftId: string }) {
  const result = useShift(shiftId);
  const [mountedAt] = useState(() => Date.now());
  // A cached revision can be outdated, and the form reads its initial values only once.
  const data = result.updatedAt >= mountedAt ? result.data : undefined;
  return <ShiftFormLoader {...props} shiftResult={{ ...result, data }} />;
}

export function ShiftFormScreen(props: ShiftFormScreenProps) {
  const shiftId = props.route.params?.shiftId ?? props.route.params?.duplicateShiftId;
  return shiftId === undefined ? (
    <ShiftFormLoader {...props} />
  ) : (
    <StoredShiftFormLoader {...props} shiftId={shiftId} />
  );
}
