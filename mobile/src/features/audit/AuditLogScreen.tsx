import { buildPayPeriod, getWeekRange, type Membership } from '@dutymark/domain';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { PeriodPicker } from '../../components/PeriodPicker';
import { QueryView } from '../../components/QueryView';
import { StaffFilterChip } from '../../components/StaffFilterChip';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useToday } from '../../data/currentAgency';
import { useMembers } from '../../data/members';
import { useAction } from '../../data/useAction';
import { useCallable } from '../../data/useCallable';
import type { ScreenProps } from '../../routes';
import { useServices } from '../../services/ServicesContext';
import { Card, ChipRow, IconButton, NavigationBar, Screen } from '../../ui';
import { AuditEventList } from './AuditEventList';
import { ChainVerificationCard } from './ChainVerificationCard';

export function AuditLogScreen({ route }: ScreenProps<'AuditLog'>) {
  const { share } = useServices();
  const today = useToday();
  const membersResult = useMembers();
  const [period, setPeriod] = useState(() => buildPayPeriod(getWeekRange(today)));
  const [staffUserId, setStaffUserId] = useState(route.params?.staffUserId ?? null);
  const exportAuditLog = useCallable('exportAuditLog');
  const exportAction = useAction(async () => {
    const { fromDate, toDate } = period;
    await share.shareCsv(await exportAuditLog({ fromDate, toDate, staffUserId }));
  });

  function renderHeader(members: Membership[]) {
    return (
      <>
        <Card>
          <PeriodPicker period={period} onChange={setPeriod} />
        </Card>
        <ChipRow>
          <StaffFilterChip staffUserId={staffUserId} onChange={setStaffUserId} />
        </ChipRow>
        <ChainVerificationCard
          key={staffUserId}
          members={members.filter(({ userId }) => staffUserId === null || userId === staffUserId)}
          actionLabel={staffUserId === null ? 'Verify everyone' : 'Verify their records'}
        />
        <TimezoneNote />
      </>
    );
  }

  return (
    <Screen
      header={
        <NavigationBar
          title="Audit log"
          actions={
            <IconButton
              label="Export CSV"
              icon={Share}
              isBusy={exportAction.isPending}
              onPress={exportAction.run}
            />
          }
        />
      }
    >
      <QueryView result={membersResult}>
        {(members) => (
          <AuditEventList
            period={period}
            staffUserId={staffUserId}
            members={members}
            header={renderHeader(members)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
