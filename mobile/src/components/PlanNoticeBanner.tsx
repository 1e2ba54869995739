import { formatPlanNotice } from '@dutymark/domain';
import type { Tone } from '@dutymark/theme';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';

import { useCurrentAgency } from '../data/currentAgency';
import { usePlanState } from '../data/usePlanState';
import { Banner } from '../ui';

/** An admin's notice about the plan, with a link to Billing. Render it in a screen, not a sheet. */
export function PlanNoticeBanner({ tone, icon }: { tone: Tone; icon: LucideIcon }) {
  const navigation = useNavigation();
  const route = useRoute();
  const { agency, member, timeFormat } = useCurrentAgency();
  const notice = formatPlanNotice(usePlanState(), { agency, isOwner: member.isOwner, timeFormat });
  if (notice === null) {
    return null;
  }
  const billingAction = { label: 'Plans', onPress: () => navigation.navigate('Billing') };
  return (
    <Banner
      tone={tone}
      icon={icon}
      title={notice.title}
      message={notice.body}
      action={member.isOwner && route.name !== 'Billing' ? billingAction : undefined}
    />
  );
}
