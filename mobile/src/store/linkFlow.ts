import type { AppLink, LinkRedemption, PasswordPrompt } from '@dutymark/domain';
import { create } from 'zustand';

import { confirmDiscard } from './unsavedForms';

export interface SignInLink {
  token: string;
  status: 'opened' | 'pending' | 'failed';
  error?: unknown;
  /** The token works once, so a retry of the sign-in reuses its redemption. */
  redemption?: LinkRedemption;
}

interface LinkFlowState {
  signInLink: SignInLink | null;
  passwordPrompt: PasswordPrompt | null;
  /** Outlasts a sign-in link, so that the invite returns after a password reset. */
  inviteToken: string | null;
  /** True while the invite is being accepted for a user who has just signed in. */
  isAcceptingInvite: boolean;
}

/** The state of an opened link. A sign-in remounts every screen, so it cannot be component state. */
export const useLinkFlowStore = create<LinkFlowState>(() => ({
  signInLink: null,
  passwordPrompt: null,
  inviteToken: null,
  isAcceptingInvite: false,
}));

/** The link's screen replaces every other, so an unsaved form can cancel the opening. */
export async function openLink({ type, token }: AppLink): Promise<void> {
  if (!(await confirmDiscard())) {
    return;
  }
  if (type === 'invite') {
    useLinkFlowStore.setState({ inviteToken: token, signInLink: null });
  } else if (token !== useLinkFlowStore.getState().signInLink?.token) {
    useLinkFlowStore.setState({ signInLink: { token, status: 'opened' } });
  }
}

export function closeInvite(): void {
  useLinkFlowStore.setState({ inviteToken: null });
}

export function closeSignInLink(): void {
  useLinkFlowStore.setState({ signInLink: null });
}

export function closePasswordPrompt(): void {
  useLinkFlowStore.setState({ passwordPrompt: null });
}
