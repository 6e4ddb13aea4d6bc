import type { GapKind, IncompleteBmp } from '@siltline/domain/reports';
import { getDefinition } from '@siltline/domain/resources';
import type { PhotoParentType, ResourceName } from '@siltline/domain/schemas';
import { capitalizeText } from '@siltline/domain/text';
import { getTableName } from '../../database/record-tables';
import { empty, join, raw, sql } from '../../database/sql';
import type { Sql } from '../../database/sql';
import { buildIdCondition, buildLocalDate, buildOwnerCondition } from './scope';
import type { ReportScope } from './scope';
import type { SqlTable } from './sql-table';

/** `condition` and `name` refer to the checked table as `record`. */
interface Gap {
  kind: GapKind;
  /** For a `condition` that is too costly as a subquery, since it is evaluated several times. */
  tableJoin?: Sql;
  condition: Sql;
  message: string | Sql;
}

interface RecordCheck {
  resource: ResourceName;
  name: Sql;
  gaps: Gap[];
}

const GAP_KINDS: GapKind[] = ['input', 'date', 'location', 'photo'];

/** An `IncompleteBmp` has the sentences of each kind. */
const BMP_GAPS = GAP_KINDS.map((kind): Gap => {
  const message = sql`record.${raw(kind)}`;
  return { kind, condition: sql`${message} <> '' IS TRUE`, message };
});

const PROJECT_GAPS: Gap[] = [
  {
    kind: 'input',
    condition: sql`record.status = 'active_construction' AND record.disturbed_acres IS NULL`,
    message: 'The disturbed area is missing.',
  },
  {
    kind: 'date',
    condition: sql`record.status IN ('approved', 'active_construction') AND record.approved_date IS NULL`,
    message: 'The approval date is missing.',
  },
  {
    kind: 'location',
    condition: sql`record.status <> 'closed' AND record.boundary IS NULL AND record.location IS NULL`,
    message: 'It has no boundary or pin.',
  },
];

const LOCATION_GAP: Gap = {
  kind: 'location',
  condition: sql`record.location IS NULL`,
  message: 'The location is missing.',
};

function listRecordChecks({ store }: ReportScope): RecordCheck[] {
  const createUploadGap = (parentType: PhotoParentType, condition = sql`TRUE`): Gap => ({
    kind: 'photo',
    condition: sql`${condition} AND record.id IN (
      SELECT parent_id FROM photo_records WHERE ${buildOwnerCondition('photo_records', store)}
        AND parent_type = ${parentType} AND url IS NULL)`,
    message: 'A photo or file has not been uploaded.',
  });
  const closingPhotoGap: Gap = {
    kind: 'photo',
    tableJoin: sql`LEFT JOIN (
        SELECT DISTINCT parent_id FROM photo_records
        WHERE ${buildOwnerCondition('photo_records', store)} AND parent_type = 'work_item'
      ) photo ON photo.parent_id = record.id`,
    condition: sql`record.status = 'done' AND photo.parent_id IS NULL`,
    message: 'It was closed without a photo.',
  };
  const inspectionDate = buildLocalDate(sql`record.date`);
  const description = sql`left(record.description, 100)`;
  return [
    { resource: 'projects', name: sql`record.name`, gaps: PROJECT_GAPS },
    {
      resource: 'inspections',
      name: sql`'Inspection of ' || to_char(${inspectionDate}, 'Mon FMDD, YYYY')`,
      gaps: [createUploadGap('inspection', sql`record.status = 'submitted'`)],
    },
    {
      resource: 'work-items',
      name: description,
      gaps: [createUploadGap('work_item'), closingPhotoGap],
    },
    {
      resource: 'complaints',
      name: description,
      gaps: [LOCATION_GAP, createUploadGap('complaint')],
    },
    {
      resource: 'submittals',
      name: sql`'Plan revision ' || record.revision`,
      gaps: [createUploadGap('plan')],
    },
  ];
}

function buildAnyGapCondition(gaps: Gap[]): Sql {
  const conditions = gaps.map(({ condition }) => sql`(${condition})`);
  return gaps.length > 0 ? sql`(${join(conditions, ' OR ')})` : sql`FALSE`;
}

/** A sentence for each gap that the record has, and then whether it has one of each kind. */
function buildGapColumns(gaps: Gap[]): Sql {
  const messages = gaps.map(
    ({ condition, message }) => sql`CASE WHEN ${condition} THEN ${message}::text END`,
  );
  const flags = GAP_KINDS.map((kind) =>
    buildAnyGapCondition(gaps.filter((gap) => gap.kind === kind)),
  );
  return sql`concat_ws(' ', ${join(messages)}), ${join(flags)}`;
}

function buildResourceColumns(resource: ResourceName): Sql {
  return sql`${resource}::text, ${capitalizeText(getDefinition(resource).label)}::text`;
}

function buildCheckQuery({ resource, name, gaps }: RecordCheck, scope: ReportScope): Sql {
  const projectId = resource === 'projects' ? sql`record.id` : sql`record.project_id`;
  const tableJoins = gaps.map(({ tableJoin = empty }) => tableJoin);
  return sql`
    SELECT ${buildResourceColumns(resource)}, record.id, ${name}, project.id, project.name,
           ${buildGapColumns(gaps)}
    FROM ${getTableName(resource)} record
    LEFT JOIN projects project ON project.id = ${projectId}
    ${join(tableJoins, ' ')}
    WHERE ${buildOwnerCondition('record', scope.store)} AND ${buildAnyGapCondition(gaps)}
      AND ${buildIdCondition(projectId, scope.parameters.projectId)}`;
}

/** Lists `bmps`, whose gaps need the load rules, and then the other incomplete records. */
export function buildMissingData(scope: ReportScope, bmps: IncompleteBmp[]): SqlTable {
  const checks = listRecordChecks(scope);
  const resources = ['bmps', ...checks.map(({ resource }) => resource)];
  const bmpQuery = sql`
    SELECT ${buildResourceColumns('bmps')}, id, name, "projectId", "projectName",
           ${buildGapColumns(BMP_GAPS)}
    FROM json_to_recordset(${JSON.stringify(bmps)}::json)
      AS record (id uuid, name text, "projectId" uuid, "projectName" text,
                 input text, date text, location text, photo text)`;
  const queries = [bmpQuery, ...checks.map((check) => buildCheckQuery(check, scope))];
  return {
    query: sql`
      SELECT * FROM (${join(queries, ' UNION ALL ')}) AS gaps (
        resource, "recordKind", "recordId", "recordName", "projectId", "projectName",
        missing, "lacksInput", "lacksDate", "lacksLocation", "lacksPhoto")`,
    order: sql`array_position(${resources}::text[], resource), "projectName", "recordName", "recordId"`,
  };
}
