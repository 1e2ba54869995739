import { requestConfirmation } from './overlays';

let unsavedFormCount = 0;

/** Counts one form as unsaved until the returned function is called. */
export function registerUnsavedForm(): () => void {
  unsavedFormCount += 1;
  return () => {
    unsavedFormCount -= 1;
  };
}

/** Call before unmounting forms. Resolves true if none is unsaved or the user discards the input. */
export async function confirmDiscard(): Promise<boolean> {
  return (
    unsavedFormCount === 0 ||
    requestConfirmation({
      title: 'Discard changes?',
      message: 'What you entered hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    })
  );
}
