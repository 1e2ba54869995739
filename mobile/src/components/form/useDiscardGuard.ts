import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { requestConfirmation } from '../../store/overlays';

/** Asks before the screen closes while `form` has unsaved changes. */
export function useDiscardGuard<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
): void {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, ({ data }) => {
    void requestConfirmation({
      title: 'Discard changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
