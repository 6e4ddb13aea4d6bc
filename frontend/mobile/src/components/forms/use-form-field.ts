import { createContext, useContext, useEffect, useRef } from 'react';
import type { RefObject } from 'react';
import { useController } from 'react-hook-form';
import type { View } from 'react-native';

export interface MountedField {
  label: string;
  frameRef: RefObject<View | null>;
}

export interface FormLayout {
  /** The fields on screen by name, so that the form can name an invalid one and scroll to it. */
  mountedFields: Map<string, MountedField>;
  isReadOnly: boolean;
}

export const FormLayoutContext = createContext<FormLayout | null>(null);

/** The props of an input, with its `value` and `onChange` replaced by a form field's `name`. */
export type FieldProps<InputProps> = Omit<
  InputProps,
  'value' | 'onChange' | 'error' | 'frameRef'
> & {
  name: string;
};

interface BoundInputProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  disabled: boolean;
  frameRef: RefObject<View | null>;
}

/** Binds an input to the field `name` of the enclosing form. Other props pass through. */
export function useFormField<Value, Props extends { label: string; disabled?: boolean }>(
  { name, ...props }: Props & { name: string },
  emptyValue: Value,
): Omit<Props, 'name'> & BoundInputProps<Value> {
  const layout = useContext(FormLayoutContext);
  const { field, fieldState } = useController({ name });
  const frameRef = useRef<View>(null);
  const { label, disabled = false } = props;
  const mountedFields = layout?.mountedFields;

  useEffect(() => {
    mountedFields?.set(name, { label, frameRef });
    return () => void mountedFields?.delete(name);
  }, [mountedFields, name, label]);

  return {
    ...(props as Omit<Props, 'name'>),
    value: field.value ?? emptyValue,
    onChange: field.onChange,
    error: fieldState.error?.message,
    disabled: disabled || Boolean(layout?.isReadOnly),
    frameRef,
  };
}
