import { DomainError } from '@siltline/domain/errors';
import { useRef, useState } from 'react';
import type { FieldErrors, FieldValues, UseFormReturn } from 'react-hook-form';
import type { MountedField } from './use-form-field';
import { getErrorMessage } from '../../sync';

export interface SubmissionFailure {
  /** The mounted fields that show an error, in mount order. */
  fieldNames: string[];
  /** Errors that no mounted field shows. */
  messages: string[];
}

/** Flattens react-hook-form's nested errors to `[field path, message]` pairs. */
function listErrorEntries(errors: FieldErrors, parentPath = ''): [string, string][] {
  return Object.entries(errors).flatMap(([key, error]): [string, string][] =>
    typeof error?.message === 'string'
      ? [[parentPath + key, error.message]]
      : listErrorEntries((error ?? {}) as FieldErrors, `${parentPath}${key}.`),
  );
}

/** Validates and submits `form`, and puts each message of a refusal at its field. */
export function useFormSubmission<Values>(
  form: UseFormReturn<FieldValues, unknown, Values>,
  mountedFields: Map<string, MountedField>,
  onSubmit: (values: Values) => Promise<void>,
): { submitForm: () => Promise<void>; failure: SubmissionFailure | null } {
  const [failure, setFailure] = useState<SubmissionFailure | null>(null);
  // A second tap can arrive before the render that disables the button.
  const isSubmitting = useRef(false);

  function reportFailure(entries: [string, string][]): void {
    const messagesByName = new Map(entries);
    setFailure({
      fieldNames: [...mountedFields.keys()].filter((name) => messagesByName.has(name)),
      messages: entries.filter(([name]) => !mountedFields.has(name)).map(([, message]) => message),
    });
  }

  async function submitValues(values: Values): Promise<void> {
    setFailure(null);
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldErrors = error instanceof DomainError ? error.body.fieldErrors : undefined;
      const entries = Object.entries(fieldErrors ?? { form: getErrorMessage(error) });
      for (const [name, message] of entries) {
        if (mountedFields.has(name)) form.setError(name, { type: 'refused', message });
      }
      reportFailure(entries);
    }
  }

  async function submitForm(): Promise<void> {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    await form.handleSubmit(submitValues, (errors) => reportFailure(listErrorEntries(errors)))();
    isSubmitting.current = false;
  }

  return { submitForm, failure };
}
