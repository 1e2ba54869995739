import { formatCount, type ShiftChangeResult } from '@dutymark/domain';
import { create } from 'zustand';

import { showToast } from './overlays';

interface ContactPromptState {
  isOpen: boolean;
  title: string;
  userIds: string[];
}

export const useContactPromptStore = create<ContactPromptState>(() => ({
  isOpen: false,
  title: '',
  userIds: [],
}));

export function closeContactPrompt(): void {
  useContactPromptStore.setState({ isOpen: false });
}

/**
 * Confirms a change with a toast, or with `ContactPromptSheet` if it has `urgentUserIds`.
 * `outcomeText` completes "Shift …" or "3 shifts …".
 */
export function showShiftChangeResult(
  { changedCount, urgentUserIds }: ShiftChangeResult,
  outcomeText: string,
): void {
  const subject = changedCount > 1 ? formatCount(changedCount, 'shift') : 'Shift';
  const title = `${subject} ${outcomeText}`;
  if (urgentUserIds.length === 0) {
    showToast(title);
  } else {
    useContactPromptStore.setState({ isOpen: true, title, userIds: urgentUserIds });
  }
}
