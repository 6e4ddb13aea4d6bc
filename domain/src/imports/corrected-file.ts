import type { FileAnalysis } from './analysis';
import { toMatchKey } from './cells/text';
import type { ImportOptions } from './options';

/**
 * The options that carry over to a corrected file. The others depend on how a file was saved (its
 * source options and conventions) or erase data (`clearEmptyFields`).
 */
export type ReusableOptions = Pick<
  ImportOptions,
  'columnMappings' | 'areaUnit' | 'defaultValues' | 'valueMappings' | 'createMissing'
>;

function listHeaders({ columns }: FileAnalysis): string[] {
  return columns.map(({ header }) => header);
}

/** Keys `mappings` by the spelling in `texts`, so that none applies without being listed. */
function selectListedMappings<Value>(
  mappings: Record<string, Value>,
  texts: string[],
): Record<string, Value> {
  const textsByKey = new Map(texts.map((text) => [toMatchKey(text), text]));
  return Object.fromEntries(
    Object.entries(mappings).flatMap(([previousText, value]) => {
      const text = textsByKey.get(toMatchKey(previousText));
      return text ? [[text, value]] : [];
    }),
  );
}

/** Returns `null` unless `analysis` has every column that `previous.options` maps. */
export function findReusableOptions(
  previous: { analysis: FileAnalysis; options: ImportOptions },
  analysis: FileAnalysis,
): ReusableOptions | null {
  const { columnMappings, areaUnit, defaultValues, valueMappings, createMissing } =
    previous.options;
  const headers = listHeaders(analysis);
  const mappedHeaders = Object.values(columnMappings);
  if (mappedHeaders.length === 0 || mappedHeaders.some((header) => !headers.includes(header))) {
    return null;
  }

  const previousHeaders = listHeaders(previous.analysis);
  const addedMappings = Object.entries(analysis.suggestedMappings).filter(
    ([, header]) => !previousHeaders.includes(header),
  );
  const listedValueMappings = Object.entries(valueMappings).map(([field, mappings]) => {
    const column = analysis.columns.find(({ header }) => header === columnMappings[field]);
    return [field, selectListedMappings(mappings, column?.distinctValues ?? [])];
  });
  return {
    columnMappings: { ...Object.fromEntries(addedMappings), ...columnMappings },
    valueMappings: Object.fromEntries(listedValueMappings),
    areaUnit,
    defaultValues,
    createMissing,
  };
}
