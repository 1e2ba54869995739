import { create } from 'zustand';

export interface Toast {
  message: string;
  type: 'success' | 'error';
}

interface Confirmation {
  title: string;
  /** States the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OverlayState {
  toast: Toast | null;
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const useOverlayStore = create<OverlayState>(() => ({ toast: null, confirmation: null }));

export function showToast(message: string, type: Toast['type'] = 'success'): void {
  useOverlayStore.setState({ toast: { message, type } });
}

export function hideToast(): void {
  useOverlayStore.setState({ toast: null });
}

export function resolveConfirmation(isConfirmed: boolean): void {
  useOverlayStore.getState().confirmation?.resolve(isConfirmed);
  useOverlayStore.setState({ confirmation: null });
}

/** Shows a dialog and resolves with the user's answer. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => {
    useOverlayStore.setState({ confirmation: { ...confirmation, resolve } });
  });
}
