import { create } from 'zustand';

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
