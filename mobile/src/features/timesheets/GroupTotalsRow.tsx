import { formatDuration, type GroupTotals } from '@dutymark/domain';
import Building2 from 'lucide-react-native/icons/building-2';

import { Avatar, IconTile, ListRow } from '../../ui';
import { formatBreakdown } from './formatBreakdown';
import { PayableTime } from './PayableTime';

interface GroupTotalsRowProps {
  totals: GroupTotals;
  isSite: boolean;
  onPress: () => void;
}

export function GroupTotalsRow({ totals, isSite, onPress }: GroupTotalsRowProps) {
  return (
    <ListRow
      title={totals.name}
      subtitle={formatBreakdown(totals)}
      leading={isSite ? <IconTile icon={Building2} /> : <Avatar name={totals.name} />}
      trailing={
        <PayableTime value={formatDuration(totals.payableMin)} scheduledMin={totals.scheduledMin} />
      }
      onPress={onPress}
    />
  );
}
