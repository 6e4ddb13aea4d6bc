import type { Conventions } from '@siltline/domain/imports';
import type { ReactElement } from 'react';
import { Card, FieldFrame, Select } from '../../components';
import type { SelectOption } from '../../components';
import { listUndecidedConventions } from './draft';
import type { ImportDraft } from './draft';

const CONVENTION_FIELDS: { name: keyof Conventions; label: string; options: SelectOption[] }[] = [
  {
    name: 'dateOrder',
    label: 'Date order',
    options: [
      { value: 'month_first', label: 'Month first: 3/4/2024 is March 4' },
      { value: 'day_first', label: 'Day first: 3/4/2024 is April 3' },
    ],
  },
  {
    name: 'decimalSeparator',
    label: 'Number format',
    options: [
      { value: '.', label: 'Decimal point: 1,250 is 1250' },
      { value: ',', label: 'Decimal comma: 1.250 is 1250' },
    ],
  },
  {
    name: 'percentScale',
    label: 'Percentages',
    options: [
      { value: 'fraction', label: 'Fractions: 0.85 is 85%' },
      { value: 'percent', label: 'Percent: 85 is 85%' },
    ],
  },
];

interface ConventionsCardProps {
  conventions: Conventions;
  draft: ImportDraft;
  onChange: (changes: Conventions) => void;
}

export function ConventionsCard({
  conventions,
  draft,
  onChange,
}: ConventionsCardProps): ReactElement | null {
  const fields = CONVENTION_FIELDS.filter(({ name }) => conventions[name]);
  if (fields.length === 0) return null;
  const undecidedNames = listUndecidedConventions(draft, conventions);
  const { reusedDraft } = draft;
  return (
    <Card
      title="How the file was read"
      description="Some cells can be read in two ways. Change the reading if it is wrong."
    >
      <div className="grid gap-4 sm:grid-cols-2">
        {fields.map(({ name, label, options }) => {
          const isUndecided = undecidedNames.includes(name);
          const previousOption = options.find(({ value }) => value === reusedDraft?.options[name]);
          const errorMessage = isUndecided
            ? `${reusedDraft?.fileName} was read as “${previousOption?.label}”, but this file suggests otherwise. Choose one.`
            : undefined;
          return (
            <FieldFrame key={name} name={name} label={label} errorMessage={errorMessage}>
              {(controlProps) => (
                <Select
                  {...controlProps}
                  value={isUndecided ? '' : conventions[name]}
                  blankLabel={isUndecided ? 'Choose…' : undefined}
                  options={options}
                  onChange={(event) => onChange({ [name]: event.target.value })}
                />
              )}
            </FieldFrame>
          );
        })}
      </div>
    </Card>
  );
}
