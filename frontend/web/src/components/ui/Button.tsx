import clsx from 'clsx';
import type { ComponentProps, ReactElement } from 'react';
import type { IconType } from 'react-icons';
import { Link } from 'react-router';
import { Spinner } from './Spinner';

const VARIANT_CLASSES = {
  primary: 'bg-primary text-on-primary hover:bg-primary-pressed',
  secondary: 'border bg-card text-foreground hover:bg-input',
  ghost: 'text-primary hover:bg-primary-tint hover:text-primary-pressed',
  danger: 'border bg-card text-danger hover:border-error-border hover:bg-error-fill',
};

export interface ButtonStyleProps {
  variant?: keyof typeof VARIANT_CLASSES;
  size?: 'medium' | 'small';
  icon?: IconType;
  className?: string;
}

function getButtonClasses({ variant = 'secondary', size, className }: ButtonStyleProps): string {
  return clsx(
    'inline-flex shrink-0 items-center justify-center gap-1.5 whitespace-nowrap rounded-xl font-semibold',
    'active:translate-y-px disabled:pointer-events-none disabled:opacity-50 aria-disabled:cursor-progress',
    size === 'small' ? 'h-8 px-3 text-caption' : 'h-10 px-4',
    VARIANT_CLASSES[variant],
    className,
  );
}

interface ButtonProps extends ButtonStyleProps, ComponentProps<'button'> {
  /** Ignores clicks but, unlike `disabled`, keeps the keyboard focus. */
  isLoading?: boolean;
}

export function Button({
  variant,
  size,
  icon: Icon,
  className,
  isLoading,
  onClick,
  children,
  ...props
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      className={getButtonClasses({ variant, size, className })}
      aria-disabled={isLoading || undefined}
      onClick={isLoading ? (event) => event.preventDefault() : onClick}
      {...props}
    >
      {isLoading ? <Spinner /> : Icon && <Icon aria-hidden size={17} />}
      {children}
    </button>
  );
}

export function ButtonLink({
  variant,
  size,
  icon: Icon,
  className,
  children,
  ...props
}: ButtonStyleProps & ComponentProps<typeof Link>): ReactElement {
  return (
    <Link className={getButtonClasses({ variant, size, className })} {...props}>
      {Icon && <Icon aria-hidden size={17} />}
      {children}
    </Link>
  );
}

interface IconButtonProps extends ComponentProps<'button'> {
  icon: IconType;
  label: string;
}

export function IconButton({
  icon: Icon,
  label,
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={clsx(
        'inline-flex size-8 shrink-0 items-center justify-center rounded-lg text-secondary',
        'hover:bg-input hover:text-foreground disabled:pointer-events-none disabled:opacity-40',
        className,
      )}
      {...props}
    >
      <Icon aria-hidden size={18} />
    </button>
  );
}
