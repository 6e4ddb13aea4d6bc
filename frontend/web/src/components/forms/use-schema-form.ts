import { zodResolver } from '@hookform/resolvers/zod';
import { DomainError, createValidationError, getFieldErrors } from '@siltline/domain/errors';
import { useId, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export interface FormState {
  /** The id of the `form` element, for a submit button outside it. */
  formId: string;
  methods: UseFormReturn;
  isDirty: boolean;
  isSubmitting: boolean;
  /** Why the last submit failed, or `null`. */
  submitError: unknown;
  submitForm: () => Promise<void>;
  discardChanges: () => void;
  isDraftRestored?: boolean;
}

interface SchemaFormOptions<Values> {
  defaultValues?: FieldValues;
  /** A `DomainError` that it throws is shown at its fields. */
  onSubmit: (values: Values) => Promise<void>;
}

export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<Values, FieldValues>,
  { defaultValues, onSubmit }: SchemaFormOptions<Values>,
): FormState {
  const formId = useId();
  const [submitError, setSubmitError] = useState<unknown>(null);
  const methods = useForm({
    defaultValues,
    resolver: zodResolver(schema, undefined, { raw: true }),
  });
  const { isDirty, isSubmitting } = methods.formState;

  async function submitValues(values: FieldValues): Promise<void> {
    setSubmitError(null);
    try {
      await onSubmit(schema.parse(values));
    } catch (error) {
      setSubmitError(error);
      if (!(error instanceof DomainError)) return;
      Object.entries(error.body.fieldErrors ?? {}).forEach(([field, message], index) =>
        methods.setError(field, { message }, { shouldFocus: index === 0 }),
      );
    }
  }

  function reportInvalidValues(): void {
    const { error } = schema.safeParse(methods.getValues());
    setSubmitError(error ? createValidationError(getFieldErrors(error)) : null);
  }

  async function submitForm(): Promise<void> {
    if (!isSubmitting) await methods.handleSubmit(submitValues, reportInvalidValues)();
  }

  return {
    formId,
    methods,
    isDirty,
    isSubmitting,
    submitError,
    submitForm,
    discardChanges: () => methods.reset(),
  };
}
