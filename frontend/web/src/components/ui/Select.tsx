import clsx from 'clsx';
import type { ComponentProps, ReactElement } from 'react';
import { IoChevronDownOutline } from 'react-icons/io5';

export interface SelectOption {
  value: string;
  label: string;
}

interface SelectProps extends ComponentProps<'select'> {
  options: readonly SelectOption[];
  /** The label of a first option whose value is the empty string. */
  blankLabel?: string;
}

export function Select({ options, blankLabel, className, ...props }: SelectProps): ReactElement {
  return (
    <div className={clsx('relative', className)}>
      <select {...props} className="control appearance-none truncate pr-9">
        {blankLabel && <option value="">{blankLabel}</option>}
        {options.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <IoChevronDownOutline
        aria-hidden
        size={16}
        className="pointer-events-none absolute right-3 top-3 text-secondary"
      />
    </div>
  );
}
