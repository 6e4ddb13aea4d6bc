import type { FlashListRef } from '@shopify/flash-list';
import type { RecordOf, ResourceName } from '@siltline/domain/schemas';
import { useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { ListScreen } from './ListScreen';
import type { ListScreenProps } from './ListScreen';
import { useRecordSearch } from './record-search';
import type { EmptyStateProps } from './ScreenStates';

export const NO_MATCHES_STATE: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No matches',
  message: 'Try a different search or filter.',
};

interface SearchListScreenProps<Name extends ResourceName> extends Omit<
  ListScreenProps<RecordOf<Name>>,
  'items' | 'getKey' | 'search'
> {
  resource: Name;
  records: readonly RecordOf<Name>[];
  placeholder: string;
  /** With fewer `records` than this, there is no search bar. */
  minSearchableCount?: number;
  /** Filters or reorders the matches, which it gets sorted by name. */
  refineMatches?: (matches: RecordOf<Name>[]) => RecordOf<Name>[];
  onQueryChange?: (query: string) => void;
}

/**
 * A `ListScreen` of the `records` that match its search, which hides `header`. It holds the query
 * itself, so a keystroke renders neither its parent nor the rows and controls that stay the same.
 */
export function SearchListScreen<Name extends ResourceName>({
  resource,
  records,
  placeholder,
  minSearchableCount = 0,
  refineMatches,
  onQueryChange,
  header,
  empty,
  ...listProps
}: SearchListScreenProps<Name>): ReactElement {
  const [query, setQuery] = useState('');
  const listRef = useRef<FlashListRef<RecordOf<Name>>>(null);
  const matches = useRecordSearch(resource, records, query);
  const isSearchable = records.length >= minSearchableCount || query !== '';
  const search = useMemo(
    () => ({
      placeholder,
      onChange(newQuery: string) {
        setQuery(newQuery);
        listRef.current?.scrollToTop({ animated: false });
        onQueryChange?.(newQuery);
      },
    }),
    [placeholder, onQueryChange],
  );

  return (
    <ListScreen
      {...listProps}
      listRef={listRef}
      items={refineMatches?.(matches) ?? matches}
      getKey={(record) => record.id}
      header={query === '' && header}
      empty={query.trim() ? NO_MATCHES_STATE : empty}
      search={isSearchable ? search : undefined}
    />
  );
}
