import { getDefinition } from '@siltline/domain/resources';
import type { RecordStore } from '../database/record-store';
import { groupReferencedIds, loadNameFields } from '../records/display-names';

export interface ReferenceLabel {
  name: string;
  /** Only a project has one. */
  permitNo?: string;
}

/** Adds the label of each record that `items` refer to, unless `labelsById` has it already. */
export async function loadMissingLabels(
  store: RecordStore,
  items: object[],
  labelsById: Map<string, ReferenceLabel>,
): Promise<void> {
  for (const [target, ids] of groupReferencedIds(items)) {
    const missingIds = [...ids].filter((id) => !labelsById.has(id));
    if (missingIds.length === 0) continue;
    for (const record of await loadNameFields(store, target, missingIds)) {
      labelsById.set(record.id, {
        name: getDefinition(target).getDisplayName(record),
        permitNo: 'permitNo' in record ? record.permitNo : undefined,
      });
    }
  }
}
