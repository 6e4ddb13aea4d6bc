BEGIN;

ALTER TABLE "report_snapshots" ADD COLUMN "parent_id" UUID;

CREATE TABLE "report_snapshot_batches" (
    "id" SERIAL NOT NULL,
    "organization_id" UUID NOT NULL,
    "snapshot_id" UUID NOT NULL,
    "kind" TEXT NOT NULL,
    "items" JSONB NOT NULL,

    CONSTRAINT "report_snapshot_batches_pkey" PRIMARY KEY ("id")
);

CREATE INDEX "report_snapshot_batches_snapshot_id_idx" ON "report_snapshot_batches"("snapshot_id");

ALTER TABLE "report_snapshots" ADD CONSTRAINT "report_snapshots_parent_id_fkey" FOREIGN KEY ("parent_id") REFERENCES "report_snapshots"("id") ON DELETE RESTRICT ON UPDATE CASCADE;
ALTER TABLE "report_snapshot_batches" ADD CONSTRAINT "report_snapshot_batches_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;
ALTER TABLE "report_snapshot_batches" ADD CONSTRAINT "report_snapshot_batches_snapshot_id_fkey" FOREIGN KEY ("snapshot_id") REFERENCES "report_snapshots"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- The rows and the BMPs of each existing snapshot move into one batch each.
INSERT INTO "report_snapshot_batches" ("organization_id", "snapshot_id", "kind", "items")
SELECT "organization_id", "id", 'rows', "result" -> 'rows' FROM "report_snapshots"
UNION ALL
SELECT "organization_id", "id", 'bmps', "inputs" -> 'bmps' FROM "report_snapshots" WHERE "inputs" IS NOT NULL;

UPDATE "report_snapshots" SET "result" = "result" - 'rows', "inputs" = "inputs" - 'bmps';

COMMIT;
