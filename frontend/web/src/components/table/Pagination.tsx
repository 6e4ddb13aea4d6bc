import { groupDigits } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { IoChevronBackOutline, IoChevronForwardOutline } from 'react-icons/io5';
import { IconButton } from '../ui/Button';

interface PaginationProps {
  /** Starts at 1. */
  pageNumber: number;
  pageSize: number;
  totalCount: number;
  onChange: (pageNumber: number) => void;
}

export function Pagination({
  pageNumber,
  pageSize,
  totalCount,
  onChange,
}: PaginationProps): ReactElement {
  const lastRowNumber = Math.min(pageNumber * pageSize, totalCount);
  const [first, last, total] = [(pageNumber - 1) * pageSize + 1, lastRowNumber, totalCount].map(
    (count) => groupDigits(String(count)),
  );
  return (
    <div className="flex h-12 items-center gap-1 border-t px-card text-caption text-secondary print:hidden">
      <span aria-live="polite" className="mr-auto tabular-nums">
        {first}–{last} of {total}
      </span>
      {totalCount > pageSize && (
        <>
          <IconButton
            icon={IoChevronBackOutline}
            label="Previous page"
            disabled={pageNumber === 1}
            onClick={() => onChange(pageNumber - 1)}
          />
          <IconButton
            icon={IoChevronForwardOutline}
            label="Next page"
            disabled={lastRowNumber === totalCount}
            onClick={() => onChange(pageNumber + 1)}
          />
        </>
      )}
    </div>
  );
}
