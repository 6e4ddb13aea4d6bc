import type { CalendarDate } from '@siltline/domain/dates';
import type { RecordOf, ResourceName, ViewOf } from '@siltline/domain/schemas';
import type { RecordStore } from '../database/record-store';
import { raw, sql } from '../database/sql';
import type { Sql } from '../database/sql';
import { buildBmpStatusSql, createBmpViews } from './bmp-views';

export interface ReadContext<Name extends ResourceName = ResourceName> {
  store: RecordStore;
  resource: Name;
  today: CalendarDate;
}

/** A field of a view, as SQL over the table aliased as `record`. */
export interface ViewField {
  expression: Sql;
  type: string;
  isNullable: boolean;
}

/** How the API's form of a resource differs from its stored form. */
interface ViewDefinition<Name extends ResourceName> {
  createViews(
    store: RecordStore,
    records: RecordOf<Name>[],
    today: CalendarDate,
  ): Promise<ViewOf<Name>[]>;
  /** The derived text fields that a list can filter and sort by. */
  buildTextFields(organizationId: string, today: CalendarDate): Map<string, Sql>;
}

const VIEW_DEFINITIONS: { [Name in ResourceName]?: ViewDefinition<Name> } = {
  bmps: {
    createViews: createBmpViews,
    buildTextFields: (organizationId, today) =>
      new Map([
        ['status', buildBmpStatusSql(organizationId, today)],
        ['recordedStatus', sql`record.status`],
      ]),
  },
};

export async function createViews<Name extends ResourceName>(
  { store, resource, today }: ReadContext<Name>,
  records: RecordOf<Name>[],
): Promise<ViewOf<Name>[]> {
  const definition: ViewDefinition<Name> | undefined = VIEW_DEFINITIONS[resource];
  return definition?.createViews(store, records, today) ?? (records as unknown as ViewOf<Name>[]);
}

export async function createView<Name extends ResourceName>(
  context: ReadContext<Name>,
  record: RecordOf<Name>,
): Promise<ViewOf<Name>> {
  const [view] = await createViews(context, [record]);
  return view as ViewOf<Name>;
}

/** `field` may be user input. */
export function findViewField(
  { store, resource, today }: ReadContext,
  field: string,
): ViewField | undefined {
  const derivedFields = VIEW_DEFINITIONS[resource]?.buildTextFields(store.organizationId, today);
  const expression = derivedFields?.get(field);
  if (expression) return { expression, type: 'text', isNullable: false };
  const column = store.findColumn(resource, field);
  return column && { ...column, expression: raw(`record.${column.name}`) };
}
