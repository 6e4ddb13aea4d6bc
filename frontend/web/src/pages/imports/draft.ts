import type { FileAnalysis, ImportOptions, SourceOptions } from '@siltline/domain/imports';

/** What the user has chosen so far. */
export interface ImportDraft {
  file: File;
  analysis: FileAnalysis;
  options: ImportOptions;
}

export interface DraftProps {
  draft: ImportDraft;
  onOptionsChange: (changes: Partial<ImportOptions>) => void;
}

export function createDraft(
  file: File,
  source: SourceOptions,
  analysis: FileAnalysis,
): ImportDraft {
  return {
    file,
    analysis,
    options: {
      resource: source.resource,
      delimiter: source.delimiter,
      sheetName: analysis.sheetName,
      // GeoJSON has no header row.
      headerRowNumber: analysis.headerRowNumber || undefined,
      columnMappings: analysis.suggestedMappings,
      defaultValues: {},
      valueMappings: {},
      createMissing: [],
      clearEmptyFields: false,
      dryRun: false,
    },
  };
}

/** Copies `entries` with `key` set to `value`, or without `key` when `value` is empty. */
export function setEntry<Value>(
  entries: Record<string, Value>,
  key: string,
  value: Value | null,
): Record<string, Value> {
  const { [key]: _previous, ...otherEntries } = entries;
  return value ? { ...otherEntries, [key]: value } : otherEntries;
}
