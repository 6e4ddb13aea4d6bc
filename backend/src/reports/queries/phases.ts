import type { RecordStore } from '../../database/record-store';
import { sql } from '../../database/sql';
import type { Sql } from '../../database/sql';
import { buildOwnerCondition } from './scope';

/**
 * Joins the days on which a project was in post-construction or closed. A project's first status
 * also covers the time before it was entered.
 */
export function buildPhaseJoin(projectId: Sql, store: RecordStore): Sql {
  return sql`LEFT JOIN (
      SELECT project.id, range_agg(daterange(start_date,
               CASE WHEN end_date < start_date THEN start_date ELSE end_date END)) AS dates
      FROM projects project,
           jsonb_array_elements(project.status_history) WITH ORDINALITY AS history(entry, ordinal),
           LATERAL (SELECT CASE WHEN ordinal > 1 THEN (entry ->> 'date')::date END AS start_date,
                      (project.status_history -> ordinal::int ->> 'date')::date AS end_date) period
      WHERE ${buildOwnerCondition('project', store)}
        AND entry ->> 'status' IN ('post_construction', 'closed')
      GROUP BY project.id
    ) post_construction ON post_construction.id = ${projectId}`;
}

/** The phase of the project of `buildPhaseJoin` on `date`. */
export function buildPhase(date: Sql): Sql {
  return sql`CASE WHEN post_construction.dates @> ${date} THEN 'post_construction' ELSE 'construction' END`;
}
