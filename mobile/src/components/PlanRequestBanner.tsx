import { PLAN_TIER_LABELS } from '@dutymark/domain';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { useCurrentAgency } from '../data/currentAgency';
import { Banner } from '../ui';

export function PlanRequestBanner() {
  const { requestedTier } = useCurrentAgency().agency;
  return (
    requestedTier && (
      <Banner
        tone="info"
        icon={ReceiptText}
        title={`${PLAN_TIER_LABELS[requestedTier]} plan pending`}
        message="We’ll email the invoice to the billing owner. The plan starts once it’s paid."
      />
    )
  );
}
