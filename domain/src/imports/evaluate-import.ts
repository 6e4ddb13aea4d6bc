import type { FieldErrors } from '../errors';
import type { MemoryRepository } from '../repository';
import { toMatchKey } from './cells/text';
import { createChangeSet } from './change-set';
import type { ChangeSet, ImportEnvironment, ImportWrite } from './change-set';
import type { ImportField } from './definitions';
import { saveLinks } from './links';
import type { PendingLink } from './links';
import type { ImportPlan } from './plan';
import type { ImportResult, RowProblem } from './result';
import { createRowImporter } from './row-importer';
import { countUpdatedFields, findOutlierRowNumbers, sumAreas } from './summary';
import type { AcceptedRow } from './summary';

export interface ImportEvaluation {
  result: ImportResult;
  writes: ImportWrite[];
}

interface ImportedRows extends Pick<ImportResult, 'rowErrors' | 'rowWarnings' | 'createdValues'> {
  acceptedRows: AcceptedRow[];
  links: PendingLink[];
  recordIdsByFileId: Map<string, string>;
}

const STEPS_PER_PROGRESS_REPORT = 100;

/** Names each stored field as the options do: `bmpTypeId` becomes `bmpTypeName` unless they use it. */
function listProblems(
  rowNumber: number,
  messages: FieldErrors,
  { definition, options }: ImportPlan,
): RowProblem[] {
  return Object.entries(messages).map(([recordField, message]) => {
    const name =
      definition.fields.find((field) => field.recordField === recordField)?.name ?? recordField;
    const usesRecordField =
      recordField in options.columnMappings ||
      (recordField in options.defaultValues && !(name in options.columnMappings));
    return { rowNumber, field: usesRecordField ? recordField : name, message };
  });
}

function findAreaField({ columns }: ImportPlan): ImportField | undefined {
  return columns.find(({ field }) => field.kind === 'area')?.field;
}

/** Applies each row to `changeSet`, apart from its link to another record of the same resource. */
async function importRows(
  plan: ImportPlan,
  changeSet: ChangeSet,
  onStep: () => Promise<void>,
): Promise<ImportedRows> {
  const { linkField } = plan;
  const importer = createRowImporter(plan, changeSet);
  const areaField = findAreaField(plan);
  const acceptedRows: AcceptedRow[] = [];
  const rowErrors: RowProblem[] = [];
  const rowWarnings: RowProblem[] = [];
  const links: PendingLink[] = [];
  const recordIdsByFileId = new Map<string, string>();

  for (const sourceRow of plan.table.readRows()) {
    await onStep();
    const row = plan.parseRow(sourceRow);
    const { rowNumber, values } = row;
    const linkTarget = linkField && values[linkField.name];
    if (linkTarget) values[linkField.name] = undefined;

    const record = await importer.importRow(row);
    if (!record) {
      rowErrors.push(...listProblems(rowNumber, row.errors, plan));
      continue;
    }
    rowWarnings.push(...listProblems(rowNumber, row.warnings, plan));
    acceptedRows.push({
      rowNumber,
      record,
      acres: (areaField && (values[areaField.name] as number | null)) ?? null,
    });
    if (linkTarget) links.push({ rowNumber, recordId: record.id, targetText: String(linkTarget) });
    if (values.id && values.id !== record.id)
      recordIdsByFileId.set(toMatchKey(String(values.id)), record.id);
  }

  const createdValues = importer.getCreatedValues();
  return { acceptedRows, rowErrors, rowWarnings, links, recordIdsByFileId, createdValues };
}

/**
 * Passes every row of `plan` through the write rules, and returns the records to save.
 *
 * @param repository A disposable copy of the records that the rules read. It is modified.
 * @param onProgress Awaited at short intervals, so that the caller can yield to other work.
 */
export async function evaluateImport(
  plan: ImportPlan,
  repository: MemoryRepository,
  environment: ImportEnvironment,
  onProgress?: (completedRowCount: number) => Promise<void>,
): Promise<ImportEvaluation> {
  const { linkField } = plan;
  const { resource } = plan.options;
  const changeSet = createChangeSet(repository, environment);
  let stepCount = 0;

  async function onStep(): Promise<void> {
    stepCount += 1;
    if (stepCount % STEPS_PER_PROGRESS_REPORT === 0)
      await onProgress?.(Math.min(stepCount, plan.table.rowNumbers.length));
  }

  const { acceptedRows, rowErrors, rowWarnings, links, recordIdsByFileId, createdValues } =
    await importRows(plan, changeSet, onStep);
  const linkWarnings =
    linkField?.lookup && links.length > 0
      ? await saveLinks(links, {
          field: linkField.name,
          lookup: linkField.lookup,
          changeSet,
          recordIdsByFileId,
          onStep,
        })
      : [];

  const writes = changeSet.listWrites();
  const rowWrites = writes.filter((write) => write.resource === resource);
  const createdCount = rowWrites.filter(({ previous }) => !previous).length;
  const result: ImportResult = {
    createdCount,
    updatedCount: rowWrites.length - createdCount,
    unchangedCount: acceptedRows.length - rowWrites.length,
    rejectedCount: plan.table.rowNumbers.length - acceptedRows.length,
    rowErrors,
    rowWarnings: rowWarnings
      .concat(linkWarnings)
      .sort((first, second) => first.rowNumber - second.rowNumber),
    updatedFieldCounts: countUpdatedFields(rowWrites),
    area: findAreaField(plan) ? sumAreas(acceptedRows) : null,
    conventions: plan.conventions,
    createdValues,
    outlierRowNumbers: findOutlierRowNumbers(acceptedRows),
  };
  return { result, writes };
}
