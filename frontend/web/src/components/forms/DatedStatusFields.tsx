import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useSession } from '../../session/SessionProvider';
import { EnumField } from './ChoiceFields';
import type { FieldProps } from './FieldFrame';
import { DateField } from './TextFields';

interface DatedStatusFieldsProps<Status> {
  statusField?: FieldProps;
  statuses: readonly Status[];
  dateField: FieldProps;
  hasDate: (status: Status) => boolean;
}

/** A status and, for the statuses that have one, its date. Choosing such a status enters today. */
export function DatedStatusFields<Status extends string>({
  statusField = { name: 'status', label: 'Status' },
  statuses,
  dateField,
  hasDate,
}: DatedStatusFieldsProps<Status>): ReactElement {
  const { today } = useSession();
  const { setValue } = useFormContext();
  const status: Status = useWatch({ name: statusField.name });
  return (
    <>
      <EnumField
        {...statusField}
        values={statuses}
        onChange={(value) =>
          setValue(dateField.name, hasDate(value as Status) ? today : null, { shouldDirty: true })
        }
      />
      {hasDate(status) && <DateField {...dateField} />}
    </>
  );
}
