import type { ComponentProps, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldFrame';

type InputAttributes = Pick<
  ComponentProps<'input'>,
  'type' | 'placeholder' | 'autoComplete' | 'inputMode' | 'list' | 'max' | 'disabled'
>;

interface TextFieldProps extends FieldProps, InputAttributes {
  prefix?: string;
  unit?: string;
}

const AFFIX_CLASSES = 'pointer-events-none absolute top-2.5 text-secondary';

/** The form holds the text as typed. The record's schema converts it on submit. */
export function TextField({
  name,
  label,
  hint,
  isOptional,
  className,
  prefix,
  unit,
  ...inputAttributes
}: TextFieldProps): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame
      {...{ name, label, hint, isOptional, className }}
      errorMessage={fieldState.error?.message}
    >
      {(controlProps) => (
        <div className="relative">
          {prefix && <span className={`${AFFIX_CLASSES} left-3`}>{prefix}</span>}
          <input
            autoComplete="off"
            {...field}
            {...controlProps}
            {...inputAttributes}
            value={field.value ?? ''}
            className="control h-10"
            style={{
              paddingLeft: prefix && `${prefix.length + 2}ch`,
              paddingRight: unit && `${unit.length + 2}ch`,
            }}
          />
          {unit && <span className={`${AFFIX_CLASSES} right-3`}>{unit}</span>}
        </div>
      )}
    </FieldFrame>
  );
}

export function NumberField(props: TextFieldProps): ReactElement {
  return <TextField inputMode="decimal" {...props} />;
}

export function MoneyField(props: TextFieldProps): ReactElement {
  return <NumberField prefix="$" {...props} />;
}

export function DateField(props: TextFieldProps): ReactElement {
  // Without `max`, the year segment accepts six digits.
  return <TextField type="date" max="9999-12-31" {...props} />;
}

interface TextAreaFieldProps extends FieldProps {
  rows?: number;
  placeholder?: string;
}

export function TextAreaField({
  rows = 3,
  placeholder,
  ...fieldProps
}: TextAreaFieldProps): ReactElement {
  const { field, fieldState } = useController({ name: fieldProps.name });
  return (
    <FieldFrame {...fieldProps} errorMessage={fieldState.error?.message}>
      {(controlProps) => (
        <textarea
          {...field}
          {...controlProps}
          value={field.value ?? ''}
          rows={rows}
          placeholder={placeholder}
          className="control"
        />
      )}
    </FieldFrame>
  );
}
