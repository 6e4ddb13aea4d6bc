import { formatList } from '@siltline/domain/text';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, get, useFormState } from 'react-hook-form';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorBoundary } from '../ErrorBoundary';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { FormLayoutContext } from './use-form-field';
import type { MountedField } from './use-form-field';
import { useFormSubmission } from './use-form-submission';

interface FormScreenProps<Values> {
  form: UseFormReturn<FieldValues, unknown, Values>;
  /** Whatever it throws is shown to the user, at its fields if it is a `DomainError`. */
  onSubmit: (values: Values) => Promise<void>;
  submitLabel?: string;
  isReadOnly?: boolean;
  children: ReactNode;
}

/** Fields above a submit button that stays visible. See `RecordFormScreen` for a record's form. */
export function FormScreen<Values>({
  form,
  onSubmit,
  submitLabel = 'Save',
  isReadOnly = false,
  children,
}: FormScreenProps<Values>): ReactElement {
  const [mountedFields] = useState(() => new Map<string, MountedField>());
  const layout = useMemo(() => ({ mountedFields, isReadOnly }), [mountedFields, isReadOnly]);
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const { submitForm, failure } = useFormSubmission(form, mountedFields, onSubmit);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const firstFrame = mountedFields.get(failure?.fieldNames[0] ?? '')?.frameRef.current;
    if (!contentRef.current) return;
    firstFrame?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  }, [failure, mountedFields]);

  const invalidLabels = (failure?.fieldNames ?? [])
    .filter((name) => get(errors, name))
    .flatMap((name) => mountedFields.get(name)?.label ?? []);

  const footer = (
    <>
      {failure !== null && failure.messages.length > 0 && (
        <Notice tone="error" message={failure.messages.join(' ')} />
      )}
      {invalidLabels.length > 0 && (
        <AppText variant="label" color="danger" role="alert">
          {`Check ${formatList(invalidLabels, 3)}.`}
        </AppText>
      )}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <FormProvider {...form}>
      <FormLayoutContext value={layout}>
        <Screen scrollRef={scrollRef} footer={!isReadOnly && footer}>
          <View ref={contentRef} collapsable={false} className="grow gap-3">
            {/* The values live above this boundary, so they survive a crash in a field. */}
            <ErrorBoundary>{children}</ErrorBoundary>
          </View>
        </Screen>
      </FormLayoutContext>
    </FormProvider>
  );
}
