import { isBlank } from '@siltline/domain/schemas';
import { useWatch } from 'react-hook-form';
import type { RecordForm } from '../../components';

/** An entered value can be refused on save, so its field must stay visible whatever the status. */
export function useHasEnteredValue(
  { control, formState }: RecordForm<'fees' | 'bonds'>,
  name: string,
): boolean {
  const value: unknown = useWatch({ control, name });
  return !isBlank(value) && value !== formState.defaultValues?.[name];
}
