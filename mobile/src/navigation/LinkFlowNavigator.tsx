import type { ReactNode } from 'react';

import { PrivacyScreen } from '../features/account/PrivacyScreen';
import { AcceptInviteScreen } from '../features/auth/AcceptInviteScreen';
import { RedeemSignInLinkScreen } from '../features/auth/RedeemSignInLinkScreen';
import { SetPasswordScreen } from '../features/auth/SetPasswordScreen';
import { useLinkFlowStore } from '../store/linkFlow';
import { Stack, StackFrame } from './StackFrame';

/** Displays the current step of an opened link, or `children` when there is none. */
export function LinkFlowNavigator({ children }: { children: ReactNode }) {
  const { signInLink, passwordPrompt, inviteToken } = useLinkFlowStore();
  if (signInLink !== null) {
    return (
      <StackFrame key={signInLink.token}>
        <Stack.Screen name="RedeemSignInLink">
          {() => <RedeemSignInLinkScreen link={signInLink} />}
        </Stack.Screen>
      </StackFrame>
    );
  }
  if (passwordPrompt !== null) {
    return (
      <StackFrame key={passwordPrompt}>
        <Stack.Screen name="SetPassword">
          {() => <SetPasswordScreen prompt={passwordPrompt} />}
        </Stack.Screen>
      </StackFrame>
    );
  }
  if (inviteToken !== null) {
    return (
      <StackFrame key={inviteToken}>
        <Stack.Screen name="AcceptInvite">
          {() => <AcceptInviteScreen token={inviteToken} />}
        </Stack.Screen>
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </StackFrame>
    );
  }
  return children;
}
