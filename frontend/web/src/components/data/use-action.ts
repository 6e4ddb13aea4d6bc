import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useToast } from '../ui/ToastProvider';
import { getErrorMessage } from './errors';

/** Runs the work of a button outside a form, and reports its outcome in a toast. */
export function useAction<Input = void>(
  runAction: (input: Input) => Promise<unknown>,
  successMessage?: string,
): UseMutationResult<unknown, Error, Input> {
  const showToast = useToast();
  return useMutation({
    mutationFn: (input: Input) => runAction(input),
    onSuccess: () => successMessage && showToast(successMessage),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
}
