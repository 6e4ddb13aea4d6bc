import { getMetadata } from '@siltline/domain/resources';
import type { RecordLink } from '@siltline/domain/schemas';
import { capitalizeText } from '@siltline/domain/text';
import type { ReactNode } from 'react';
import { IoChevronForwardOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { getRecordPath } from './record-names';

export function RecordLinkList({ records }: { records: readonly RecordLink[] }): ReactNode {
  if (records.length === 0) return null;
  return (
    <ul className="mt-3 divide-y overflow-hidden rounded-xl border bg-card">
      {records.map(({ resource, id, name }) => (
        <li key={id}>
          <Link
            to={getRecordPath(resource, id)}
            className="flex items-center gap-3 px-3 py-2.5 text-secondary hover:bg-input focus-visible:-outline-offset-2"
          >
            <span className="min-w-0 flex-1 font-medium text-primary">{name}</span>
            <span className="text-caption">{capitalizeText(getMetadata(resource).label)}</span>
            <IoChevronForwardOutline aria-hidden />
          </Link>
        </li>
      ))}
    </ul>
  );
}
