import { buildPayPeriod, getWeekRange } from '@dutymark/domain';
import { spacing } from '@dutymark/theme';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PeriodPicker } from '../../components/PeriodPicker';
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
  const members = useMembers().data;
  const [period, setPeriod] = useState(() => buildPayPeriod(getWeekRange(today)));
  const [staffUserId, setStaffUserId] = useState(route.params?.staffUserId ?? null);
  const exportAuditLog = useCallable('exportAuditLog');
  const exportAction = useAction(async () => {
    const { fromDate, toDate } = period;
    await share.shareCsv(await exportAuditLog({ fromDate, toDate, staffUserId }));
  });

  const listHeader = (
    <>
      <Card style={styles.periodCard}>
        <PeriodPicker period={period} onChange={setPeriod} />
      </Card>
      <ChipRow>
        <StaffFilterChip staffUserId={staffUserId} onChange={setStaffUserId} />
      </ChipRow>
      {members && (
        <ChainVerificationCard
          key={staffUserId}
          members={members.filter(({ userId }) => staffUserId === null || userId === staffUserId)}
          actionLabel={staffUserId === null ? 'Verify everyone' : 'Verify their records'}
        />
      )}
      <TimezoneNote />
    </>
  );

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
      <AuditEventList period={period} staffUserId={staffUserId} header={listHeader} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  periodCard: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
