import { create } from 'zustand';

import { confirmDiscard } from './unsavedForms';

export interface Session {
  /** Null when signed out. */
  userId: string | null;
  /** The agency to show when the user belongs to several. */
  selectedAgencyId: string | null;
}

interface SessionState extends Session {
  /** False until the stored session has been read. */
  isRestored: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  userId: null,
  selectedAgencyId: null,
}));

export function selectAgency(selectedAgencyId: string): void {
  useSessionStore.setState({ selectedAgencyId });
}

/** Selecting an agency remounts every screen. Resolves false if the user keeps an unsaved form. */
export async function requestAgencySwitch(agencyId: string): Promise<boolean> {
  const isConfirmed = await confirmDiscard();
  if (isConfirmed) {
    selectAgency(agencyId);
  }
  return isConfirmed;
}
