import type { Role } from '@dutymark/domain';

import { AccountScreen } from '../features/account/AccountScreen';
import { DeleteAccountScreen } from '../features/account/DeleteAccountScreen';
import { PrivacyScreen } from '../features/account/PrivacyScreen';
import { AgencySettingsScreen } from '../features/agency/AgencySettingsScreen';
import { AuditLogScreen } from '../features/audit/AuditLogScreen';
import { RegisterAgencyScreen } from '../features/auth/RegisterAgencyScreen';
import { BillingScreen } from '../features/billing/BillingScreen';
import { ClockScreen } from '../features/clock/ClockScreen';
import { NotesScreen } from '../features/clock/NotesScreen';
import { OutboxSync } from '../features/clock/OutboxSync';
import { TimeRequestScreen } from '../features/hours/TimeRequestScreen';
import { ComposeMessageScreen } from '../features/messages/ComposeMessageScreen';
import { InboxScreen } from '../features/messages/InboxScreen';
import { NotificationSync } from '../features/messages/NotificationSync';
import { ContactPromptSheet } from '../features/schedule/ContactPromptSheet';
import { CopyWeekScreen } from '../features/schedule/CopyWeekScreen';
import { ShiftFormScreen } from '../features/schedule/ShiftFormScreen';
import { ShiftDetailScreen } from '../features/shiftDetail/ShiftDetailScreen';
import { SiteFormScreen } from '../features/sites/SiteFormScreen';
import { SitesScreen } from '../features/sites/SitesScreen';
import { ImportStaffScreen } from '../features/team/ImportStaffScreen';
import { InviteMemberScreen } from '../features/team/InviteMemberScreen';
import { MemberScreen } from '../features/team/MemberScreen';
import { ReviewTimeRequestScreen } from '../features/timesheets/ReviewTimeRequestScreen';
import { AdminTabs } from './AdminTabs';
import { MODAL_OPTIONS, Stack, StackFrame } from './StackFrame';
import { StaffTabs } from './StaffTabs';

const SCREENS_BY_ROLE = {
  admin: (
    <>
      <Stack.Screen name="AdminTabs" component={AdminTabs} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="AgencySettings" component={AgencySettingsScreen} />
      <Stack.Screen name="AuditLog" component={AuditLogScreen} />
      <Stack.Screen name="Billing" component={BillingScreen} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen name="Member" component={MemberScreen} />
      <Stack.Screen name="ReviewTimeRequest" component={ReviewTimeRequestScreen} />
      <Stack.Screen name="Sites" component={SitesScreen} />
      <Stack.Group screenOptions={MODAL_OPTIONS}>
        <Stack.Screen name="ComposeMessage" component={ComposeMessageScreen} />
        <Stack.Screen name="CopyWeek" component={CopyWeekScreen} />
        <Stack.Screen name="ImportStaff" component={ImportStaffScreen} />
        <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
        <Stack.Screen name="ShiftForm" component={ShiftFormScreen} />
        <Stack.Screen name="SiteForm" component={SiteFormScreen} />
      </Stack.Group>
    </>
  ),
  staff: (
    <>
      <Stack.Screen name="StaffTabs" component={StaffTabs} />
      <Stack.Group screenOptions={MODAL_OPTIONS}>
        <Stack.Screen name="Clock" component={ClockScreen} />
        <Stack.Screen name="TimeRequest" component={TimeRequestScreen} />
      </Stack.Group>
    </>
  ),
};

export function AgencyStack({ role }: { role: Role }) {
  return (
    <StackFrame
      backgroundTasks={
        <>
          <NotificationSync />
          <OutboxSync />
          <ContactPromptSheet />
        </>
      }
    >
      {SCREENS_BY_ROLE[role]}
      <Stack.Screen name="ShiftDetail" component={ShiftDetailScreen} />
      <Stack.Screen name="Notes" component={NotesScreen} />
      <Stack.Screen name="RegisterAgency" component={RegisterAgencyScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </StackFrame>
  );
}
