import { createEnumOptions } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { DateInput } from '../inputs/DateInput';
import type { DateInputProps } from '../inputs/DateInput';
import { RecordInput } from '../inputs/RecordInput';
import type { RecordInputProps } from '../inputs/RecordInput';
import { RecordListInput } from '../inputs/RecordListInput';
import type { RecordListInputProps } from '../inputs/RecordListInput';
import { SelectInput } from '../inputs/SelectInput';
import type { SelectInputProps } from '../inputs/SelectInput';
import { SwitchInput } from '../inputs/SwitchInput';
import type { SwitchInputProps } from '../inputs/SwitchInput';
import { TextInput } from '../inputs/TextInput';
import type { TextInputProps } from '../inputs/TextInput';
import { ContactInput } from '../inputs/ContactInput';
import type { ContactInputProps } from '../inputs/ContactInput';
import type { ResourceName } from '@siltline/domain/schemas';
import { useFormField } from './use-form-field';
import type { FieldProps } from './use-form-field';

const NO_SELECTION = null as string | null;
const NO_IDS: string[] = [];

export function TextField(props: FieldProps<TextInputProps>): ReactElement {
  const inputProps = useFormField(props, '');
  return <TextInput {...inputProps} value={String(inputProps.value)} />;
}

/** The form holds the text as typed, such as "3.", and the schema parses it on save. */
export function NumberField(props: FieldProps<TextInputProps>): ReactElement {
  return <TextField keyboardType="decimal-pad" {...props} />;
}

export function MoneyField(props: FieldProps<TextInputProps>): ReactElement {
  return <NumberField prefix="$" {...props} />;
}

export function EmailField(props: FieldProps<TextInputProps>): ReactElement {
  return (
    <TextField keyboardType="email-address" autoCapitalize="none" autoCorrect={false} {...props} />
  );
}

export function PasswordField(props: FieldProps<TextInputProps>): ReactElement {
  return <TextField secureTextEntry autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function DateField(props: FieldProps<DateInputProps>): ReactElement {
  return <DateInput {...useFormField(props, NO_SELECTION)} />;
}

export function SelectField(props: FieldProps<SelectInputProps>): ReactElement {
  return <SelectInput {...useFormField(props, NO_SELECTION)} />;
}

export function EnumField({
  values,
  ...props
}: Omit<FieldProps<SelectInputProps>, 'options'> & { values: readonly string[] }): ReactElement {
  return <SelectField options={createEnumOptions(values)} {...props} />;
}

export function SwitchField(props: FieldProps<SwitchInputProps>): ReactElement {
  return <SwitchInput {...useFormField(props, false)} />;
}

export function RecordField<Name extends ResourceName>(
  props: FieldProps<RecordInputProps<Name>>,
): ReactElement {
  return <RecordInput {...useFormField(props, NO_SELECTION)} />;
}

export function RecordListField<Name extends ResourceName>(
  props: FieldProps<RecordListInputProps<Name>>,
): ReactElement {
  return <RecordListInput {...useFormField(props, NO_IDS)} />;
}

export function ContactField(props: FieldProps<ContactInputProps>): ReactElement {
  return <ContactInput {...useFormField(props, NO_SELECTION)} />;
}
