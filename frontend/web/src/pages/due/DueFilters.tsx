import { DUE_ORDERS } from '@siltline/domain/due';
import type { User } from '@siltline/domain/schemas';
import { formatEnumValue } from '@siltline/domain/text';
import type { ChangeEvent, ComponentProps, ReactElement, ReactNode } from 'react';
import { RecordPicker, Select, useSession } from '../../components';

const ORDER_OPTIONS = DUE_ORDERS.map((value) => ({ value, label: formatEnumValue(`by_${value}`) }));

const KIND_OPTIONS = [
  { value: 'site', label: 'Construction sites' },
  { value: 'bmp', label: 'BMPs' },
];

interface DueFiltersProps {
  values: Record<string, string>;
  users: User[];
  onChange: (changes: Record<string, string>) => void;
  /** Actions after the filters. */
  children: ReactNode;
}

export function DueFilters({ values, users, onChange, children }: DueFiltersProps): ReactElement {
  const { user } = useSession();
  const inspectorOptions = [
    { value: user.id, label: 'Mine' },
    ...users
      .filter(({ id }) => id !== user.id)
      .map(({ id, displayName }) => ({ value: id, label: displayName })),
  ];
  const bindSelect = (name: string): ComponentProps<'select'> => ({
    value: values[name],
    onChange: (event: ChangeEvent<HTMLSelectElement>) => onChange({ [name]: event.target.value }),
  });

  return (
    <div className="flex flex-wrap items-center gap-2 px-card py-3 print:hidden">
      <Select
        aria-label="Inspector filter"
        blankLabel="Everyone's"
        options={inspectorOptions}
        className="max-w-44"
        {...bindSelect('inspectorId')}
      />
      <Select
        aria-label="Kind filter"
        blankLabel="Sites and BMPs"
        options={KIND_OPTIONS}
        className="mr-auto"
        {...bindSelect('kind')}
      />
      <Select
        aria-label="Order"
        options={ORDER_OPTIONS}
        value={values.order}
        onChange={(event) => onChange({ order: event.target.value, originProjectId: '' })}
      />
      {values.order === 'distance' && (
        <div className="w-64">
          <RecordPicker
            resource="projects"
            label="Distance from"
            value={values.originProjectId || null}
            inputProps={{ 'aria-label': 'Distance from', placeholder: 'From which project?' }}
            onChange={(id) => onChange({ originProjectId: id ?? '' })}
          />
        </div>
      )}
      {children}
    </div>
  );
}
