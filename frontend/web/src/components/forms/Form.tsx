import { DomainError } from '@siltline/domain/errors';
import { listBlockingRecords } from '@siltline/domain/resources';
import clsx from 'clsx';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { getErrorMessage } from '../data/errors';
import { RecordLinkList } from '../records/RecordLinkList';
import { Button } from '../ui/Button';
import type { ButtonStyleProps } from '../ui/Button';
import { Notice } from '../ui/Notice';
import type { FormState } from './use-schema-form';

/** The part of `error` that no field of `formElement` shows. */
function getFormLevelMessage(error: unknown, formElement: HTMLFormElement | null): string {
  if (!error || !formElement) return '';
  const fieldErrors = error instanceof DomainError && error.body.fieldErrors;
  if (!fieldErrors) return getErrorMessage(error);
  return Object.entries(fieldErrors)
    .filter(([field]) => !formElement.querySelector(`[data-field="${CSS.escape(field)}"]`))
    .map(([, message]) => message)
    .join(' ');
}

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

interface FormProps {
  form: FormState;
  className?: string;
  children: ReactNode;
}

export function Form({ form, className, children }: FormProps): ReactElement {
  const formRef = useRef<HTMLFormElement>(null);
  const [message, setMessage] = useState('');
  const blockingRecords = listBlockingRecords(form.submitError);

  useEffect(
    () => setMessage(getFormLevelMessage(form.submitError, formRef.current)),
    [form.submitError],
  );

  return (
    <FormProvider {...form.methods}>
      <form
        ref={formRef}
        id={form.formId}
        noValidate
        className={clsx('flex flex-col gap-4', className)}
        onSubmit={(event) => {
          event.preventDefault();
          // React events bubble through portals, from a dialog's form to the form that opened it.
          event.stopPropagation();
          void form.submitForm();
        }}
      >
        {form.isDraftRestored && <Notice>Your unsaved changes were restored.</Notice>}
        {(message || blockingRecords.length > 0) && (
          <div ref={scrollIntoView}>
            <Notice tone="error">
              {message || 'Resolve these first:'}
              <RecordLinkList records={blockingRecords} />
            </Notice>
          </div>
        )}
        {children}
      </form>
    </FormProvider>
  );
}

/** Lays fields out in two columns. */
export function FieldGrid({ children }: { children: ReactNode }): ReactElement {
  return <div className="grid gap-4 sm:grid-cols-2">{children}</div>;
}

interface SubmitButtonProps extends ButtonStyleProps {
  form: FormState;
  children?: ReactNode;
}

export function SubmitButton({
  form,
  children = 'Save',
  ...styleProps
}: SubmitButtonProps): ReactElement {
  return (
    <Button
      type="submit"
      form={form.formId}
      variant="primary"
      isLoading={form.isSubmitting}
      {...styleProps}
    >
      {children}
    </Button>
  );
}
