import { isBlank } from '@siltline/domain/schemas';
import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';

/** Shows a dash in place of a blank value. */
export function OptionalValue({ children }: { children: ReactNode }): ReactNode {
  return isBlank(children) || children === false ? (
    <span className="text-secondary">—</span>
  ) : (
    children
  );
}

export function DetailList({ children }: { children: ReactNode }): ReactElement {
  return (
    <dl className="grid grid-cols-[repeat(auto-fill,minmax(11rem,1fr))] gap-x-6 gap-y-4">
      {children}
    </dl>
  );
}

interface DetailItemProps {
  label: string;
  isFullWidth?: boolean;
  children: ReactNode;
}

export function DetailItem({ label, isFullWidth, children }: DetailItemProps): ReactElement {
  return (
    <div className={clsx('min-w-0', isFullWidth && 'col-span-full')}>
      <dt className="text-caption text-secondary">{label}</dt>
      <dd className="mt-0.5 whitespace-pre-line">
        <OptionalValue>{children}</OptionalValue>
      </dd>
    </div>
  );
}
