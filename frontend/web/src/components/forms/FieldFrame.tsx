import clsx from 'clsx';
import { useId } from 'react';
import type { ReactElement, ReactNode } from 'react';

export interface FieldProps {
  /** The field's path in the form, such as `name` or `items.2.text`. */
  name: string;
  label: string;
  hint?: ReactNode;
  isOptional?: boolean;
  className?: string;
}

interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

interface FieldFrameProps extends FieldProps {
  errorMessage?: string;
  children: (controlProps: ControlProps) => ReactNode;
}

/** The label, hint and error around one control. It needs no form. */
export function FieldFrame({
  name,
  label,
  hint,
  isOptional,
  className,
  errorMessage,
  children,
}: FieldFrameProps): ReactElement {
  const id = useId();
  const message = errorMessage ?? hint;
  const messageId = message ? `${id}-message` : undefined;
  return (
    <div data-field={name} className={clsx('min-w-0', className)}>
      <div className="mb-1 flex justify-between gap-2 text-caption">
        <label htmlFor={id} className="font-semibold">
          {label}
        </label>
        {isOptional && <span className="text-secondary">Optional</span>}
      </div>
      {children({ id, 'aria-invalid': Boolean(errorMessage), 'aria-describedby': messageId })}
      {message && (
        <p
          id={messageId}
          role={errorMessage ? 'alert' : undefined}
          className={clsx(
            'mt-1 text-caption',
            errorMessage ? 'font-medium text-danger' : 'text-secondary',
          )}
        >
          {message}
        </p>
      )}
    </div>
  );
}
