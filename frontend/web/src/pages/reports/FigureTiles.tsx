import type { FigureDisplay } from '@siltline/domain/reports';
import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { IoChevronForwardOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { getTargetPath } from './paths';

const TILE_CLASSES =
  'flex h-full flex-col justify-between gap-1 rounded-2xl border bg-card px-4 py-3 shadow-soft';

function FigureContent({ figure }: { figure: FigureDisplay }): ReactElement {
  return (
    <>
      <span className="flex justify-between gap-1 text-caption font-medium text-secondary">
        {figure.label}
        {figure.target && <IoChevronForwardOutline aria-hidden className="mt-0.5 shrink-0" />}
      </span>
      <span className="flex flex-wrap items-baseline gap-x-1">
        <span className="text-title tabular-nums">{figure.text}</span>
        <span className="text-caption text-secondary">{figure.unit}</span>
      </span>
    </>
  );
}

interface FigureTilesProps {
  figures: FigureDisplay[];
  /** The figure whose rows are listed. */
  selectedKey?: string;
  className?: string;
}

export function FigureTiles({
  figures,
  selectedKey,
  className = 'md:grid-cols-3 xl:auto-cols-auto xl:grid-flow-col xl:grid-cols-none',
}: FigureTilesProps): ReactNode {
  if (figures.length === 0) return null;
  return (
    <ul aria-label="Key figures" className={clsx('mb-4 grid grid-cols-2 gap-3', className)}>
      {figures.map((figure) => (
        <li key={figure.key}>
          {figure.target ? (
            <Link
              to={getTargetPath(figure.target)}
              aria-current={figure.key === selectedKey}
              className={clsx(
                TILE_CLASSES,
                'hover:border-primary aria-[current=true]:border-primary aria-[current=true]:bg-primary-tint',
              )}
            >
              <FigureContent figure={figure} />
            </Link>
          ) : (
            <div className={TILE_CLASSES}>
              <FigureContent figure={figure} />
            </div>
          )}
        </li>
      ))}
    </ul>
  );
}
