import { useSearchParams } from 'react-router';

interface TableParameters {
  /** Has every key of `defaultValues`. */
  values: Record<string, string>;
  pageNumber: number;
  /** Returns to the first page unless `changes` has `page`. */
  setValues: (changes: Record<string, string>) => void;
}

export function parsePageNumber(text: string | null | undefined): number {
  return Math.max(1, Math.trunc(Number(text)) || 1);
}

/** Keeps a table's search, filters, sort and page in the URL, leaving out default values. */
export function useTableParameters(
  defaultValues: Record<string, string>,
  prefix = '',
): TableParameters {
  const [searchParams, setSearchParams] = useSearchParams();

  function setValues(changes: Record<string, string>): void {
    const defaults: Record<string, string> = { ...defaultValues, page: '1' };
    // `searchParams` lacks a change that is in the URL but not rendered yet.
    const nextParams = new URLSearchParams(location.search);
    for (const [name, value] of Object.entries({ page: '1', ...changes })) {
      if (value === defaults[name]) nextParams.delete(prefix + name);
      else nextParams.set(prefix + name, value);
    }
    setSearchParams(nextParams, { replace: true, preventScrollReset: !changes.page });
  }

  return {
    values: Object.fromEntries(
      Object.entries(defaultValues).map(([name, value]) => [
        name,
        searchParams.get(prefix + name) ?? value,
      ]),
    ),
    pageNumber: parsePageNumber(searchParams.get(`${prefix}page`)),
    setValues,
  };
}
