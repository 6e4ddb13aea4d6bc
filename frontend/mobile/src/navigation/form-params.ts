import type { FieldValues } from '@siltline/domain/mutations';

/** The route params of a record's form. */
export type FormParams = {
  /** The record to edit. Without it the form creates a record. */
  id?: string;
  /** The id that the created record gets, for a caller that needs to refer to it. */
  newId?: string;
  /** Values that the form starts with, on top of the record's or the schema's defaults. */
  initialValues?: FieldValues;
};
