import Lock from 'lucide-react-native/icons/lock';

import { useCurrentAgency } from '../data/currentAgency';
import { useIsReadOnly } from '../data/useIsReadOnly';
import { Banner } from '../ui';
import { PlanNoticeBanner } from './PlanNoticeBanner';

/** Explains a read-only agency to the signed-in member; otherwise it renders nothing. */
export function ReadOnlyBanner() {
  const { member } = useCurrentAgency();
  const isReadOnly = useIsReadOnly();
  if (!isReadOnly) {
    return null;
  }
  return member.role === 'admin' ? (
    <PlanNoticeBanner tone="danger" icon={Lock} />
  ) : (
    <Banner
      tone="warning"
      icon={Lock}
      title="Your agency’s plan has ended"
      message="Dutymark is read-only, so you can’t clock in, take shifts or send requests. Your hours are safe. Tell your manager about any time you work."
    />
  );
}
