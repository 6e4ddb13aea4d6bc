import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** A form that holds raw input and submits the output of `schema`. */
export function useSchemaForm<Values>(
  schema: z.ZodType<Values, FieldValues>,
  defaultValues: FieldValues = {},
): UseFormReturn<FieldValues, unknown, Values> {
  return useForm({ resolver: zodResolver(schema), defaultValues, shouldFocusError: false });
}
