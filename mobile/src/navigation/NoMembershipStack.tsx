import { DeleteAccountScreen } from '../features/account/DeleteAccountScreen';
import { NoMembershipScreen } from '../features/account/NoMembershipScreen';
import { PrivacyScreen } from '../features/account/PrivacyScreen';
import { RegisterAgencyScreen } from '../features/auth/RegisterAgencyScreen';
import { OutboxSync } from '../features/clock/OutboxSync';
import { Stack, StackFrame } from './StackFrame';

export function NoMembershipStack() {
  return (
    <StackFrame backgroundTasks={<OutboxSync />}>
      <Stack.Screen name="NoMembership" component={NoMembershipScreen} />
      <Stack.Screen name="RegisterAgency" component={RegisterAgencyScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </StackFrame>
  );
}
