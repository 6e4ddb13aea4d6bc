import type { ReactElement, ReactNode } from 'react';
import { IoChevronBackOutline } from 'react-icons/io5';
import { Link } from 'react-router';

interface PageHeaderProps {
  title: string;
  description?: ReactNode;
  badge?: ReactNode;
  backLink?: { label: string; path: string };
  actions?: ReactNode;
}

/** The page's `h1`. Also sets the document title. */
export function PageHeader({
  title,
  description,
  badge,
  backLink,
  actions,
}: PageHeaderProps): ReactElement {
  return (
    <header className="mb-5">
      <title>{`${title} · Siltline`}</title>
      {backLink && (
        <Link
          to={backLink.path}
          className="link -ml-1 mb-1.5 flex w-fit max-w-[min(36rem,100%)] items-center gap-0.5 text-caption print:hidden"
        >
          <IoChevronBackOutline aria-hidden className="shrink-0" />
          <span className="truncate">{backLink.label}</span>
        </Link>
      )}
      <div className="flex flex-wrap items-center justify-between gap-x-6 gap-y-3">
        <div className="min-w-0 flex-1 basis-80">
          <div className="flex flex-wrap items-center gap-x-3 gap-y-1">
            <h1 className="min-w-0 text-title">{title}</h1>
            {badge}
          </div>
          {description && <p className="mt-1 text-secondary">{description}</p>}
        </div>
        {actions && <div className="flex flex-wrap items-center gap-2 print:hidden">{actions}</div>}
      </div>
    </header>
  );
}
