import type { IncompleteRecord } from '@siltline/domain/reports';
import type { PhotoParentType, ResourceName } from '@siltline/domain/schemas';
import { getTableName } from '../../database/record-tables';
import { join, sql } from '../../database/sql';
import type { Sql } from '../../database/sql';
import { buildIdCondition, buildLocalDate, buildOwnerCondition } from './scope';
import type { ReportScope } from './scope';

/** `condition` and `name` refer to the checked table as `record`. */
interface Gap {
  kind: keyof IncompleteRecord['gaps'];
  condition: Sql;
  message: string;
}

interface RecordCheck {
  resource: ResourceName;
  name: Sql;
  gaps: Gap[];
}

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

function listRecordChecks({ store, settings }: ReportScope): RecordCheck[] {
  const createUploadGap = (parentType: PhotoParentType, condition = sql`TRUE`): Gap => ({
    kind: 'photo',
    condition: sql`${condition} AND record.id = ANY(ARRAY(
      SELECT parent_id FROM photo_records WHERE ${buildOwnerCondition('photo_records', store)}
        AND parent_type = ${parentType} AND url IS NULL))`,
    message: 'A photo or file has not been uploaded.',
  });
  const inspectionDate = buildLocalDate(sql`record.date`, settings.timeZone);
  const description = sql`left(record.description, 100)`;
  return [
    { resource: 'projects', name: sql`record.name`, gaps: PROJECT_GAPS },
    {
      resource: 'inspections',
      name: sql`'Inspection of ' || to_char(${inspectionDate}, 'Mon FMDD, YYYY')`,
      gaps: [createUploadGap('inspection', sql`record.status = 'submitted'`)],
    },
    { resource: 'work-items', name: description, gaps: [createUploadGap('work_item')] },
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

function buildCheckQuery({ resource, name, gaps }: RecordCheck, scope: ReportScope): Sql {
  const projectId = resource === 'projects' ? sql`record.id` : sql`record.project_id`;
  const messages = gaps.map(
    ({ kind, condition, message }) =>
      sql`${kind}::text, CASE WHEN ${condition} THEN ${message}::text END`,
  );
  const conditions = gaps.map(({ condition }) => sql`(${condition})`);
  return sql`(
    SELECT ${resource}::text AS resource, record.id, ${name} AS name,
           project.id AS "projectId", project.name AS "projectName",
           json_build_object(${join(messages)}) AS gaps
    FROM ${getTableName(resource)} record
    LEFT JOIN projects project ON project.id = ${projectId}
    WHERE ${buildOwnerCondition('record', scope.store)} AND (${join(conditions, ' OR ')})
      AND ${buildIdCondition(projectId, scope.parameters.projectId)}
    ORDER BY project.name, record.id)`;
}

/** Reads the incomplete records other than BMPs. */
export function readIncompleteRecords(scope: ReportScope): Promise<IncompleteRecord[]> {
  const queries = listRecordChecks(scope).map((check) => buildCheckQuery(check, scope));
  return scope.store.queryRows(join(queries, ' UNION ALL '));
}
