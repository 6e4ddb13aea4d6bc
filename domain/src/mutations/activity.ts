import type { RecordReader } from '../repository';
import { createBaseRecord, getDefinition, listReferences, truncateText } from '../resources';
import type { RecordWrite, RuleContext } from '../resources';
import { getFieldValue, isBlank } from '../schemas';
import type { ActivityEntry, AnyRecord, ConflictNote, ResourceName } from '../schemas';
import { formatEnumValue, formatFieldName } from '../text';
import type { Overwrite } from './merge';

type Context = RuleContext<ResourceName>;

function describeRecord(resource: ResourceName, record: AnyRecord): string {
  const definition = getDefinition(resource);
  return `${definition.label} "${definition.getDisplayName(record)}"`;
}

/** Describes a value for users. The note's `details` keep the exact value. */
async function describeValue(
  resource: ResourceName,
  field: string,
  value: unknown,
  reader: RecordReader,
): Promise<string> {
  if (isBlank(value)) return 'empty';
  const definition = getDefinition(resource);
  if (typeof value === 'object')
    return `"${truncateText(definition.describeValue?.(field, value) ?? JSON.stringify(value), 120)}"`;
  if (field === definition.statusField) return `"${formatEnumValue(String(value))}"`;
  const target = new Map(listReferences(resource)).get(field);
  if (!target) return `"${truncateText(String(value), 200)}"`;
  const record = await reader.getRecord(target, String(value));
  return record ? `"${getDefinition(target).getDisplayName(record)}"` : 'a deleted record';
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
  const overwrittenText = await describeValue(resource, field, overwrite.overwrittenValue, reader);
  const newText = await describeValue(resource, field, overwrite.newValue, reader);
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
