import { sql } from '../../database/sql';
import type { Sql } from '../../database/sql';

/**
 * The phase of work on `date` in the joined table `project`. A BMP that is installed before
 * construction starts comes from an imported inventory, so work on it is post-construction.
 */
export function buildPhase(date: Sql, bmpIds: Sql): Sql {
  return sql`CASE
    WHEN project.post_construction_days @> ${date} THEN 'post_construction'
    WHEN project.plan_review_days @> ${date} IS NOT TRUE THEN 'construction'
    WHEN EXISTS (
      SELECT FROM bmps WHERE bmps.id = ANY(${bmpIds}) AND bmps.status <> 'planned'
        AND coalesce(bmps.install_date <= ${date}, TRUE)
    ) THEN 'post_construction'
    ELSE 'construction' END`;
}
