import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';

interface CardProps {
  title?: string;
  description?: ReactNode;
  actions?: ReactNode;
  /** Removes the body's padding, for a table or map that reaches the card's edges. */
  isFlush?: boolean;
  className?: string;
  children: ReactNode;
}

export function Card({
  title,
  description,
  actions,
  isFlush,
  className,
  children,
}: CardProps): ReactElement {
  return (
    <section
      aria-label={title}
      className={clsx(
        'min-w-0 rounded-2xl border bg-card shadow-soft',
        isFlush && 'overflow-clip',
        className,
      )}
    >
      {title && (
        <div
          className={clsx(
            'flex flex-wrap items-start justify-between gap-3 px-card pt-card',
            isFlush && 'pb-3',
          )}
        >
          <div className="min-w-0 flex-1 basis-32">
            <h2 className="text-heading">{title}</h2>
            {description && <p className="mt-0.5 text-caption text-secondary">{description}</p>}
          </div>
          {actions && <div className="-my-1 flex flex-wrap items-center gap-2">{actions}</div>}
        </div>
      )}
      <div className={clsx(!isFlush && ['p-card', title && 'pt-3'])}>{children}</div>
    </section>
  );
}
