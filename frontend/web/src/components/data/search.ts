import { useDebounce } from 'use-debounce';
import { getErrorMessage } from './errors';

export const SEARCH_DELAY_MS = 150;

/** `search` is the trimmed, debounced `typedText`, or `undefined` when that is blank. */
export function useSearchText(typedText: string): { search?: string; isDebouncing: boolean } {
  const text = typedText.trim();
  const [debouncedText] = useDebounce(text, SEARCH_DELAY_MS);
  return { search: debouncedText || undefined, isDebouncing: debouncedText !== text };
}

export function describeSearchStatus(
  page: { items: unknown[]; hasMore?: boolean } | undefined,
  error: Error | null,
): string | undefined {
  if (!page) return error ? getErrorMessage(error) : 'Searching…';
  if (page.items.length === 0) return 'No matches.';
  return page.hasMore ? 'Keep typing to narrow the list.' : undefined;
}
