import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { confirmDiscard, registerUnsavedForm } from '../../store/unsavedForms';

/**
 * While `form` has unsaved changes, asks before its screen closes, a link opens or the agency
 * changes. During a submission, the screen closes only once the submission has succeeded.
 */
export function useDiscardGuard<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
): void {
  const navigation = useNavigation();
  const deferredActionRef = useRef<NavigationAction>(null);
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const isUnsaved = isDirty && !isSubmitSuccessful;

  useEffect(() => (isUnsaved ? registerUnsavedForm() : undefined), [isUnsaved]);

  usePreventRemove(isUnsaved, ({ data: { action } }) => {
    if (isSubmitting) {
      deferredActionRef.current = action;
    } else {
      void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(action));
    }
  });

  useEffect(() => {
    const action = deferredActionRef.current;
    if (action !== null && !isSubmitting) {
      deferredActionRef.current = null;
      if (isSubmitSuccessful) {
        navigation.dispatch(action);
      }
    }
  }, [isSubmitSuccessful, isSubmitting, navigation]);
}
