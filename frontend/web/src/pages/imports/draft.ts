import { findReusableOptions } from '@siltline/domain/imports';
import type {
  Conventions,
  FileAnalysis,
  ImportOptions,
  SourceOptions,
} from '@siltline/domain/imports';

/** The draft of the file that a corrected file replaces. */
export interface PreviousDraft {
  fileName: string;
  analysis: FileAnalysis;
  options: ImportOptions;
}

/** What the user has chosen so far. */
export interface ImportDraft {
  file: File;
  analysis: FileAnalysis;
  options: ImportOptions;
  /** Set once this file has been imported. */
  isImported?: boolean;
  /** Set when `options` started from the choices for another file. */
  reusedDraft?: PreviousDraft;
}

export interface DraftProps {
  draft: ImportDraft;
  onOptionsChange: (changes: Partial<ImportOptions>) => void;
}

export function createDraft(
  file: File,
  source: SourceOptions,
  analysis: FileAnalysis,
  previousDraft?: PreviousDraft,
): ImportDraft {
  const reusedOptions =
    previousDraft?.options.resource === source.resource
      ? findReusableOptions(previousDraft, analysis)
      : null;
  return {
    file,
    analysis,
    reusedDraft: reusedOptions ? previousDraft : undefined,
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
      ...reusedOptions,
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

/** The conventions that differ from those of the replaced file, and that the user has not chosen. */
export function listUndecidedConventions(
  { options, reusedDraft }: ImportDraft,
  conventions: Conventions,
): (keyof Conventions)[] {
  return (Object.keys(conventions) as (keyof Conventions)[]).filter((name) => {
    const previousValue = reusedDraft?.options[name];
    return !options[name] && previousValue && previousValue !== conventions[name];
  });
}
