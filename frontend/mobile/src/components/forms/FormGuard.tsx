import { useImperativeHandle } from 'react';
import type { Ref } from 'react';
import { useFormState } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useDiscardGuard } from '../use-discard-guard';

export interface FormGuardHandle {
  disableGuard: () => void;
}

interface FormGuardProps {
  control: Control;
  onDiscard: () => void;
  ref: Ref<FormGuardHandle>;
}

/** `useDiscardGuard` as a component, so that the first keystroke does not render the whole form. */
export function FormGuard({ control, onDiscard, ref }: FormGuardProps): null {
  const disableGuard = useDiscardGuard(useFormState({ control }).isDirty, onDiscard);
  useImperativeHandle(ref, () => ({ disableGuard }), [disableGuard]);
  return null;
}
