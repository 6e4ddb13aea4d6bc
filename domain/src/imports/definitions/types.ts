import type { CalendarDate } from '../../dates';
import type { FieldValues } from '../../mutations';
import type { ResourceName } from '../../schemas';

/** How the text of a cell names another record. */
export interface Lookup {
  resource: ResourceName;
  /** The fields that the text may equal, in order of precedence. The id always matches. */
  keyFields: [string, ...string[]];
  /** Whether the record stores the first key field's text instead of the id. */
  storesKey?: boolean;
  /** Whether the cell lists several records, separated by semicolons. */
  isList?: boolean;
  /** The record that `createMissing` adds for unmatched `text`. */
  createValues?: (text: string) => FieldValues;
}

export interface ImportField {
  /** The key in the options, where `recordField` is accepted too. */
  name: string;
  /** The stored field, when it differs from `name`. */
  recordField?: string;
  label: string;
  kind:
    | 'text'
    | 'multiline'
    | 'number'
    | 'percent'
    | 'area'
    | 'date'
    | 'choice'
    | 'coordinate'
    | 'geometry'
    | 'json';
  /** Headers that suggest this field, best first. `label` and `name` follow them. */
  synonyms?: string[];
  /** Whether a new record needs a column or a default for this field. */
  isRequired?: boolean;
  choices?: readonly string[];
  /** Maps other words for a choice, in `toKeyword` form, to the choice. */
  choiceSynonyms?: ReadonlyMap<string, string>;
  /** What a new record gets without a choice, for users. */
  emptyLabel?: string;
  lookup?: Lookup;
}

export interface RowContext {
  /** The record that the row updates, or `null` for a new one. */
  existing: FieldValues | null;
  today: CalendarDate;
  addWarning: (field: string, message: string) => void;
}

export interface ImportDefinition {
  pluralLabel: string;
  fields: ImportField[];
  /** The stored field that identifies a record when a row has no id. */
  keyField: string;
  /** The stored fields that together identify a record without a `keyField` value. */
  secondaryKeyFields?: string[];
  /** Returns the values that follow from a row's other `values`. */
  deriveValues?(values: FieldValues, context: RowContext): FieldValues;
}

export function getRecordField(field: ImportField): string {
  return field.recordField ?? field.name;
}
