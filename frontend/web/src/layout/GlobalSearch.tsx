import { getMetadata } from '@siltline/domain/resources';
import type { RecordLink } from '@siltline/domain/schemas';
import { capitalizeText, joinDetails } from '@siltline/domain/text';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { useApiQuery } from '../components/data/queries';
import { describeSearchStatus, useSearchText } from '../components/data/search';
import { getRecordPath } from '../components/records/record-names';
import { Combobox } from '../components/ui/Combobox';

interface SearchResponse {
  items: (RecordLink & { detail: string })[];
}

export function GlobalSearch(): ReactElement {
  const navigate = useNavigate();
  const inputRef = useRef<HTMLInputElement>(null);
  const [text, setText] = useState('');
  const { search, isDebouncing } = useSearchText(text);
  const matches = useApiQuery<SearchResponse>(
    '/search',
    { q: search },
    { enabled: Boolean(search) },
  );
  const page = isDebouncing ? undefined : matches.data;

  useEffect(() => {
    function focusOnSlash(event: KeyboardEvent): void {
      if (event.key !== '/' || document.activeElement?.closest('input, textarea, select, dialog'))
        return;
      event.preventDefault();
      inputRef.current?.focus();
    }
    addEventListener('keydown', focusOnSlash);
    return () => removeEventListener('keydown', focusOnSlash);
  }, []);

  const options = (page?.items ?? []).map(({ resource, id, name, detail }) => ({
    id,
    label: name,
    description: joinDetails(capitalizeText(getMetadata(resource).label), detail),
    path: getRecordPath(resource, id),
  }));

  return (
    <div role="search" className="group relative min-w-0 max-w-md flex-1">
      <Combobox
        label="Find a record"
        options={options}
        statusText={
          text.trim()
            ? describeSearchStatus(page, matches.error)
            : 'Type a name, permit number or address.'
        }
        inputValue={text}
        inputProps={{ ref: inputRef, placeholder: 'Find a project, BMP or contact' }}
        onInputChange={setText}
        onSelect={({ path }) => {
          setText('');
          void navigate(path);
        }}
      />
      <kbd
        aria-hidden
        className="pointer-events-none absolute right-3 top-2.5 rounded-md border bg-card px-1.5 font-sans text-caption text-secondary group-focus-within:hidden max-sm:hidden"
      >
        /
      </kbd>
    </div>
  );
}
