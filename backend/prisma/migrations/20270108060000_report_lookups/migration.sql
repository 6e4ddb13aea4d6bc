BEGIN;

-- The days on which a project had one of `statuses`. Its first status covers all earlier days.
-- The dates are ISO 8601, so no setting changes the result.
CREATE FUNCTION "get_status_days"("history" JSONB, "statuses" TEXT[]) RETURNS DATEMULTIRANGE
LANGUAGE SQL IMMUTABLE PARALLEL SAFE
RETURN (
    SELECT range_agg(daterange(start_date, CASE WHEN end_date < start_date THEN start_date ELSE end_date END))
    FROM (
        SELECT CASE WHEN index > 0 THEN (history -> index ->> 'date')::date END AS start_date,
               (history -> (index + 1) ->> 'date')::date AS end_date
        FROM generate_series(0, jsonb_array_length(history) - 1) AS index
        WHERE history -> index ->> 'status' = ANY(statuses)
    ) period
);

ALTER TABLE "projects"
ADD COLUMN "plan_review_days" DATEMULTIRANGE
    GENERATED ALWAYS AS ("get_status_days"("status_history", '{submitted,in_review,approved}')) STORED,
ADD COLUMN "post_construction_days" DATEMULTIRANGE
    GENERATED ALWAYS AS ("get_status_days"("status_history", '{post_construction,closed}')) STORED;

-- Reports read the days and the BMPs of completed inspections without reading the wide rows.
CREATE INDEX "inspections_completed_idx" ON "inspections"("project_id", "date")
WHERE "deleted_at" IS NULL AND "status" = 'submitted' AND NOT "site_inaccessible";

-- An index entry holds 2.7 kB, and the most BMPs that an inspection can have take 1.6 kB.
CREATE INDEX "inspections_completed_bmps_idx" ON "inspections"("organization_id", "date") INCLUDE ("bmp_ids")
WHERE "deleted_at" IS NULL AND "status" = 'submitted' AND NOT "site_inaccessible";

-- A checklist's history counts the inspections of each version.
CREATE INDEX "inspections_template_version_idx" ON "inspections"("organization_id", "template_version_id", "date")
WHERE "deleted_at" IS NULL;

-- The report on missing data looks for photos that are not uploaded, and work items that have none.
CREATE INDEX "photo_records_pending_idx" ON "photo_records"("organization_id", "parent_type", "parent_id")
WHERE "deleted_at" IS NULL AND "url" IS NULL;

CREATE INDEX "photo_records_work_item_idx" ON "photo_records"("organization_id", "parent_id")
WHERE "deleted_at" IS NULL AND "parent_type" = 'work_item';

COMMIT;
