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
  createViews?(
    store: RecordStore,
    records: RecordOf<Name>[],
    today: CalendarDate,
  ): Promise<ViewOf<Name>[]>;
  /** The derived fields that a list can filter and sort by. */
  buildFields(
    organizationId: string,
    today: CalendarDate,
  ): Map<string, Omit<ViewField, 'isNullable'>>;
}

const CONTACT_PROJECT_IDS = sql`(record.project_ids || ARRAY(
  SELECT id FROM projects
  WHERE organization_id = record.organization_id AND owner_contact_id = record.id
    AND deleted_at IS NULL))`;

const VIEW_DEFINITIONS: { [Name in ResourceName]?: ViewDefinition<Name> } = {
  bmps: {
    createViews: createBmpViews,
    buildFields: (organizationId, today) =>
      new Map([
        ['status', { type: 'text', expression: buildBmpStatusSql(organizationId, today) }],
        ['recordedStatus', { type: 'text', expression: sql`record.status` }],
      ]),
  },
  contacts: {
    buildFields: () =>
      new Map([['ownedOrLinkedProjectIds', { type: 'uuid[]', expression: CONTACT_PROJECT_IDS }]]),
  },
};

export async function createViews<Name extends ResourceName>(
  { store, resource, today }: ReadContext<Name>,
  records: RecordOf<Name>[],
): Promise<ViewOf<Name>[]> {
  const definition: ViewDefinition<Name> | undefined = VIEW_DEFINITIONS[resource];
  return definition?.createViews?.(store, records, today) ?? (records as unknown as ViewOf<Name>[]);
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
  const derivedFields = VIEW_DEFINITIONS[resource]?.buildFields(store.organizationId, today);
  const derivedField = derivedFields?.get(field);
  if (derivedField) return { ...derivedField, isNullable: false };
  const column = store.findColumn(resource, field);
  return column && { ...column, expression: raw(`record.${column.name}`) };
}
