import { createValidationError } from '@siltline/domain/errors';
import { calculateLoadChanges } from '@siltline/domain/reports';
import type { ReportData, ReportParameters } from '@siltline/domain/reports';
import { sql } from '../../database/sql';
import type { ReportScope } from './scope';
import { getSnapshot, listSnapshots } from './snapshots';

/** Defaults to the newest snapshot that has loads, and to the filters that it was filed with. */
export async function addBaselineDefaults({
  store,
  parameters,
}: ReportScope): Promise<ReportParameters> {
  const [snapshot] = parameters.snapshotId
    ? [await getSnapshot(store, parameters.snapshotId)]
    : await listSnapshots(store, sql`snapshot.inputs IS NOT NULL`);
  if (!snapshot) return parameters;
  const { projectId, watershedId, bmpTypeId } = snapshot.parameters;
  // A summary holds the load inputs for the reports that were filed with it.
  const snapshotId = snapshot.parentId ?? snapshot.id;
  return { projectId, watershedId, bmpTypeId, ...parameters, snapshotId };
}

export async function readLoadChanges(scope: ReportScope): Promise<ReportData> {
  const { store, parameters } = scope;
  if (!parameters.snapshotId) {
    const note =
      'Nothing is filed yet. File Load credits or the Annual summary to compare with it later.';
    return { rows: [], totals: {}, notes: [note] };
  }
  const snapshot = await getSnapshot(store, parameters.snapshotId);
  const inventory = await scope.readFiledInventory(snapshot.id);
  if (!inventory) {
    throw createValidationError({ snapshotId: 'Choose a filed report that includes loads.' });
  }
  const filed = { inventory, date: snapshot.parameters.endDate };
  return calculateLoadChanges(filed, await scope.readInventory(), scope);
}
