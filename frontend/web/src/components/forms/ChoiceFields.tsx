import { createEnumOptions } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Checkbox } from '../ui/Checkbox';
import { Select } from '../ui/Select';
import type { SelectOption } from '../ui/Select';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldFrame';

interface SelectFieldProps extends FieldProps {
  options: readonly SelectOption[];
  blankLabel?: string;
  onChange?: (value: string) => void;
}

export function SelectField({
  options,
  blankLabel,
  onChange,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { field, fieldState } = useController({ name: fieldProps.name });
  const value = String(field.value ?? '');
  const placeholder = value === '' ? 'Choose…' : undefined;
  return (
    <FieldFrame {...fieldProps} errorMessage={fieldState.error?.message}>
      {(controlProps) => (
        <Select
          {...field}
          {...controlProps}
          value={value}
          options={options}
          blankLabel={blankLabel ?? (fieldProps.isOptional ? 'None' : placeholder)}
          onChange={(event) => {
            field.onChange(event);
            onChange?.(event.target.value);
          }}
        />
      )}
    </FieldFrame>
  );
}

interface EnumFieldProps extends Omit<SelectFieldProps, 'options'> {
  values: readonly string[];
}

export function EnumField({ values, ...props }: EnumFieldProps): ReactElement {
  return <SelectField options={createEnumOptions(values)} {...props} />;
}

export function CheckboxField({ name, label, hint, className }: FieldProps): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <div data-field={name} className={className}>
      <Checkbox ref={field.ref} isChecked={Boolean(field.value)} onChange={field.onChange}>
        {label}
      </Checkbox>
      {hint && <p className="ml-6 text-caption text-secondary">{hint}</p>}
      {fieldState.error && (
        <p role="alert" className="ml-6 text-caption font-medium text-danger">
          {fieldState.error.message}
        </p>
      )}
    </div>
  );
}
