import Hourglass from 'lucide-react-native/icons/hourglass';

import { useCurrentAgency } from '../data/currentAgency';
import { useIsReadOnly } from '../data/useIsReadOnly';
import { PlanNoticeBanner } from './PlanNoticeBanner';

/** Warns admins in the last days of the trial and throughout a grace period. */
export function PlanWarningBanner() {
  const { member } = useCurrentAgency();
  const isReadOnly = useIsReadOnly();
  return member.role === 'admin' && !isReadOnly ? (
    <PlanNoticeBanner tone="warning" icon={Hourglass} />
  ) : null;
}
