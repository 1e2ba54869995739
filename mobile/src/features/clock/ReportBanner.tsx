import type { ClockEvent } from '@dutymark/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { Banner } from '../../ui';
import type { ReportStatus } from './useAttendanceReport';

const NEXT_STEPS = {
  in: 'It isn’t a clock-in, so clock in if you can. If not, ask for your hours after the shift.',
  out: 'It isn’t a clock-out. Clock out when you can, then ask for a correction if the time is wrong.',
};

interface ReportBannerProps {
  type: ClockEvent['type'];
  status: Exclude<ReportStatus, 'none'>;
}

export function ReportBanner({ type, status }: ReportBannerProps) {
  const message = NEXT_STEPS[type];
  return status === 'sent' ? (
    <Banner tone="info" icon={CircleCheck} title="Report sent to your agency" message={message} />
  ) : (
    <Banner
      tone="warning"
      icon={CloudOff}
      title="Report saved, waiting to send"
      message={message}
    />
  );
}
