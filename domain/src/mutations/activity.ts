import { calculateAreaAcres } from '../geometry';
import type { Geometry } from '../geometry';
import type { RecordReader } from '../repository';
import { createBaseRecord, getDefinition, listReferences } from '../resources';
import type { RecordWrite, RuleContext } from '../resources';
import { getFieldValue, isBlank } from '../schemas';
import type { ActivityEntry, AnyRecord, ConflictNote, ResourceName } from '../schemas';
import { formatCount, formatEnumValue, formatFieldName, truncateText } from '../text';
import type { Overwrite } from './merge';

type Context = RuleContext<ResourceName>;

function describeRecord(resource: ResourceName, record: AnyRecord): string {
  const definition = getDefinition(resource);
  return `${definition.label} "${definition.getDisplayName(record)}"`;
}

function describeObject(value: object): string {
  if (Array.isArray(value)) return `a list of ${formatCount(value.length, 'entry', 'entries')}`;
  if (!('coordinates' in value)) return `"${Object.values(value).join(', ')}"`;
  const geometry = value as Geometry;
  if (geometry.type !== 'Point')
    return `an area of ${calculateAreaAcres(geometry).toFixed(2)} acres`;
  const [longitude, latitude] = geometry.coordinates;
  return `a pin at ${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}

/** Describes a value for users. The conflict note also keeps the exact value. */
async function describeValue(
  resource: ResourceName,
  field: string,
  value: unknown,
  reader: RecordReader,
): Promise<string> {
  if (isBlank(value)) return 'nothing';
  if (typeof value === 'object') return describeObject(value as object);
  if (typeof value === 'boolean') return value ? '"Yes"' : '"No"';
  const text = String(value);
  const target = new Map(listReferences(resource)).get(field);
  if (target) {
    const record = await reader.getRecord(target, text);
    return record ? `"${getDefinition(target).getDisplayName(record)}"` : 'a deleted record';
  }
  const isEnumValue =
    field === getDefinition(resource).statusField || /^[a-z]+(_[a-z]+)+$/.test(text);
  return `"${isEnumValue ? formatEnumValue(text) : truncateText(text, 200)}"`;
}

export async function createConflictNote(
  resource: ResourceName,
  record: AnyRecord,
  overwrite: Overwrite,
  { reader, user }: Context,
): Promise<ConflictNote> {
  const { field } = overwrite;
  const overwrittenUserId = await reader.findLastEditorId(resource, record.id, field);
  const overwrittenUser = overwrittenUserId
    ? await reader.getRecord('users', overwrittenUserId)
    : null;
  const describeFieldValue = async (value: unknown): Promise<string> =>
    (await getDefinition(resource).describeValue?.(field, value, record, reader)) ??
    describeValue(resource, field, value, reader);
  const overwrittenText = await describeFieldValue(overwrite.overwrittenValue);
  const newText = await describeFieldValue(overwrite.newValue);
  const message =
    `${user.displayName} set the ${formatFieldName(field)} of ${describeRecord(resource, record)} to ${newText}, ` +
    `replacing ${overwrittenText} from ${overwrittenUser?.displayName ?? 'another user'}.`;
  return { ...overwrite, overwrittenUserId, userId: user.id, message };
}

type EntryContent = Pick<ActivityEntry, 'kind' | 'text' | 'details'>;

function describeStatusChange(
  resource: ResourceName,
  record: AnyRecord,
  { previous, user }: Context,
): EntryContent[] {
  const field = getDefinition(resource).statusField;
  if (!field || !previous) return [];
  const previousValue = String(getFieldValue(previous, field));
  const newValue = String(getFieldValue(record, field));
  if (previousValue === newValue) return [];
  const text =
    `${user.displayName} changed ${describeRecord(resource, record)} ` +
    `from ${formatEnumValue(previousValue)} to ${formatEnumValue(newValue)}.`;
  return [{ kind: 'status_change', text, details: { field, previousValue, newValue } }];
}

export function createActivityEntries(
  resource: ResourceName,
  record: AnyRecord,
  conflictNotes: ConflictNote[],
  context: Context,
): RecordWrite[] {
  const projectId =
    getDefinition(resource).getProjectId?.(record) ??
    ('projectId' in record ? record.projectId : null);
  const contents = [
    ...describeStatusChange(resource, record, context),
    ...conflictNotes.map((note): EntryContent => ({
      kind: 'conflict',
      text: note.message,
      details: note,
    })),
  ];
  return contents.map((content) => ({
    resource: 'activity-entries',
    record: {
      ...createBaseRecord(context),
      createdAt: context.eventTime,
      projectId,
      resource,
      recordId: record.id,
      ...content,
    },
  }));
}
