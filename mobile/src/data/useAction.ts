import { useMutation } from '@tanstack/react-query';

import { showToast } from '../store/overlays';
import { getErrorMessage } from './errorMessages';

/** Wraps the asynchronous work of a button outside a form. A failure appears as a toast. */
export function useAction<Input = void>(performAction: (input: Input) => Promise<unknown>) {
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => performAction(input),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
  return { run: (input: Input) => mutate(input), isPending };
}
