import { PrivacyScreen } from '../features/account/PrivacyScreen';
import { RegisterAgencyScreen } from '../features/auth/RegisterAgencyScreen';
import { RequestSignInLinkScreen } from '../features/auth/RequestSignInLinkScreen';
import { SignInScreen } from '../features/auth/SignInScreen';
import { Stack, StackFrame } from './StackFrame';

export function SignedOutStack() {
  return (
    <StackFrame>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="RequestSignInLink" component={RequestSignInLinkScreen} />
      <Stack.Screen name="RegisterAgency" component={RegisterAgencyScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </StackFrame>
  );
}
