import type { FlashListRef } from '@shopify/flash-list';
import type { BaseRecord, RecordOf, ResourceName } from '@siltline/domain/schemas';
import { useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { ListScreen } from './ListScreen';
import type { ListScreenProps } from './ListScreen';
import { useRecordSearch } from './record-search';
import { EmptyState, LoadingState } from './ScreenStates';
import type { EmptyStateProps } from './ScreenStates';
import { useFrozenValue } from './use-frozen-value';

export const NO_MATCHES_STATE: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No matches',
  message: 'Try a different search or filter.',
};

interface SearchListScreenProps<Name extends ResourceName> extends Omit<
  ListScreenProps<RecordOf<Name>>,
  'items' | 'getKey' | 'overlay' | 'search'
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

function getRecordId({ id }: BaseRecord): string {
  return id;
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
  ...listProps
}: SearchListScreenProps<Name>): ReactElement {
  const [query, setQuery] = useState('');
  const listRef = useRef<FlashListRef<RecordOf<Name>>>(null);
  const sortedMatches = useRecordSearch(resource, records, query);
  const matches = useMemo(
    () => refineMatches?.(sortedMatches) ?? sortedMatches,
    [refineMatches, sortedMatches],
  );
  const hasNoMatches = matches.length === 0 && query.trim() !== '';
  // The list stays as it was behind the overlay, so that deleting a typo mounts no rows.
  const items = useFrozenValue(matches, hasNoMatches);
  const showsHeader = useFrozenValue(query === '', hasNoMatches);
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
      items={items}
      getKey={getRecordId}
      header={showsHeader && header}
      overlay={
        hasNoMatches &&
        (listProps.isLoading ? <LoadingState /> : <EmptyState {...NO_MATCHES_STATE} />)
      }
      search={isSearchable ? search : undefined}
    />
  );
}
