-- CreateSchema
CREATE SCHEMA IF NOT EXISTS "public";

-- CreateTable
CREATE TABLE "organizations" (
    "id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "organizations_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "organization_clocks" (
    "organization_id" UUID NOT NULL,
    "last_write_at" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,
    "epoch" UUID NOT NULL DEFAULT gen_random_uuid(),

    CONSTRAINT "organization_clocks_pkey" PRIMARY KEY ("organization_id")
);

-- CreateTable
CREATE TABLE "credentials" (
    "user_id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "password_hash" TEXT NOT NULL,

    CONSTRAINT "credentials_pkey" PRIMARY KEY ("user_id")
);

-- CreateTable
CREATE TABLE "invitations" (
    "code_hash" TEXT NOT NULL,
    "organization_id" UUID NOT NULL,
    "email" TEXT,
    "expires_at" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "invitations_pkey" PRIMARY KEY ("code_hash")
);

-- CreateTable
CREATE TABLE "refresh_tokens" (
    "token_hash" TEXT NOT NULL,
    "organization_id" UUID NOT NULL,
    "user_id" UUID NOT NULL,
    "session_id" UUID NOT NULL,
    "generation" INTEGER NOT NULL,
    "expires_at" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "refresh_tokens_pkey" PRIMARY KEY ("token_hash")
);

-- CreateTable
CREATE TABLE "applied_mutations" (
    "organization_id" UUID NOT NULL,
    "mutation_id" TEXT NOT NULL,
    "resource" TEXT NOT NULL,
    "record_id" UUID NOT NULL,
    "applied_at" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "applied_mutations_pkey" PRIMARY KEY ("organization_id","mutation_id")
);

-- CreateTable
CREATE TABLE "record_history" (
    "id" BIGSERIAL NOT NULL,
    "organization_id" UUID NOT NULL,
    "resource" TEXT NOT NULL,
    "record_id" UUID NOT NULL,
    "changed_at" TIMESTAMPTZ(3) NOT NULL,
    "changed_by" UUID,
    "previous_values" JSONB,

    CONSTRAINT "record_history_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "report_snapshots" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "name" TEXT NOT NULL,
    "report_type" TEXT NOT NULL,
    "query" JSONB NOT NULL,
    "result" JSONB NOT NULL,
    "inputs" JSONB,
    "created_by" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL DEFAULT CURRENT_TIMESTAMP,

    CONSTRAINT "report_snapshots_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "password_attempts" (
    "key_hash" TEXT NOT NULL,
    "attempt_count" INTEGER NOT NULL,
    "expires_at" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "password_attempts_pkey" PRIMARY KEY ("key_hash")
);

-- CreateTable
CREATE TABLE "settings" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "created_by" UUID,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,
    "deleted_at" TIMESTAMPTZ(3),
    "organization_name" TEXT NOT NULL,
    "time_zone" TEXT NOT NULL,
    "reporting_year_start_month" INTEGER NOT NULL,
    "default_site_interval_days" INTEGER NOT NULL,
    "due_soon_days" INTEGER NOT NULL,
    "tile_url_template" TEXT,

    CONSTRAINT "settings_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "users" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "created_by" UUID,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,
    "deleted_at" TIMESTAMPTZ(3),
    "email" TEXT NOT NULL,
    "display_name" TEXT NOT NULL,
    "role" TEXT NOT NULL,
    "active" BOOLEAN NOT NULL,

    CONSTRAINT "users_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "bmp_types" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "created_by" UUID,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,
    "deleted_at" TIMESTAMPTZ(3),
    "name" TEXT NOT NULL,
    "removal_sediment_pct" DOUBLE PRECISION,
    "removal_n_pct" DOUBLE PRECISION,
    "removal_p_pct" DOUBLE PRECISION,
    "default_maintenance_interval_days" INTEGER,
    "source" TEXT NOT NULL,

    CONSTRAINT "bmp_types_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "loading_rates" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "created_by" UUID,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,
    "deleted_at" TIMESTAMPTZ(3),
    "land_use" TEXT NOT NULL,
    "sediment_lb_ac_yr" DOUBLE PRECISION,
    "n_lb_ac_yr" DOUBLE PRECISION,
    "p_lb_ac_yr" DOUBLE PRECISION,
    "source" TEXT NOT NULL,

    CONSTRAINT "loading_rates_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "watersheds" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "created_by" UUID,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,
    "deleted_at" TIMESTAMPTZ(3),
    "name" TEXT NOT NULL,
    "target_sediment_lb" DOUBLE PRECISION,
    "target_n_lb" DOUBLE PRECISION,
    "target_p_lb" DOUBLE PRECISION,
    "target_date" DATE,

    CONSTRAINT "watersheds_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "fee_types" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "created_by" UUID,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,
    "deleted_at" TIMESTAMPTZ(3),
    "name" TEXT NOT NULL,
    "default_amount" DECIMAL(14,2),

    CONSTRAINT "fee_types_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "bond_types" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "created_by" UUID,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,
    "deleted_at" TIMESTAMPTZ(3),
    "name" TEXT NOT NULL,
    "default_amount" DECIMAL(14,2),

    CONSTRAINT "bond_types_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "templates" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "created_by" UUID,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,
    "deleted_at" TIMESTAMPTZ(3),
    "name" TEXT NOT NULL,
    "sections" JSONB NOT NULL,
    "items" JSONB NOT NULL,
    "certification_statement" TEXT NOT NULL,
    "active" BOOLEAN NOT NULL,
    "version" INTEGER NOT NULL,
    "version_note" TEXT NOT NULL,

    CONSTRAINT "templates_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "template_versions" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "created_by" UUID,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,
    "deleted_at" TIMESTAMPTZ(3),
    "template_id" UUID NOT NULL,
    "version" INTEGER NOT NULL,
    "name" TEXT NOT NULL,
    "sections" JSONB NOT NULL,
    "items" JSONB NOT NULL,
    "certification_statement" TEXT NOT NULL,
    "note" TEXT NOT NULL,

    CONSTRAINT "template_versions_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "contacts" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "created_by" UUID,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,
    "deleted_at" TIMESTAMPTZ(3),
    "name" TEXT NOT NULL,
    "organization" TEXT NOT NULL,
    "role" TEXT NOT NULL,
    "email" TEXT NOT NULL,
    "phone" TEXT NOT NULL,
    "project_ids" UUID[],

    CONSTRAINT "contacts_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "projects" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "created_by" UUID,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,
    "deleted_at" TIMESTAMPTZ(3),
    "name" TEXT NOT NULL,
    "permit_no" TEXT NOT NULL,
    "address" TEXT NOT NULL,
    "status" TEXT NOT NULL,
    "status_history" JSONB NOT NULL,
    "disturbed_acres" DOUBLE PRECISION,
    "boundary" JSONB,
    "boundary_acres" DOUBLE PRECISION,
    "location" JSONB,
    "approved_date" DATE,
    "owner_contact_id" UUID,
    "assigned_inspector_id" UUID,
    "inspection_interval_days" INTEGER,
    "last_inspected_date" DATE,

    CONSTRAINT "projects_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "submittals" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "created_by" UUID,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,
    "deleted_at" TIMESTAMPTZ(3),
    "project_id" UUID NOT NULL,
    "revision" INTEGER NOT NULL,
    "received_date" DATE NOT NULL,
    "reviewer_id" UUID,
    "decision" TEXT NOT NULL,
    "decision_date" DATE,
    "comments" TEXT NOT NULL,
    "attachment_urls" TEXT[],

    CONSTRAINT "submittals_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "fees" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "created_by" UUID,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,
    "deleted_at" TIMESTAMPTZ(3),
    "project_id" UUID NOT NULL,
    "type" TEXT NOT NULL,
    "amount" DECIMAL(14,2) NOT NULL,
    "due_date" DATE NOT NULL,
    "paid_date" DATE,
    "status" TEXT NOT NULL,

    CONSTRAINT "fees_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "bonds" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "created_by" UUID,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,
    "deleted_at" TIMESTAMPTZ(3),
    "project_id" UUID NOT NULL,
    "type" TEXT NOT NULL,
    "amount" DECIMAL(14,2) NOT NULL,
    "posted_date" DATE NOT NULL,
    "released_date" DATE,
    "released_amount" DECIMAL(14,2),
    "status" TEXT NOT NULL,

    CONSTRAINT "bonds_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "bmps" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "created_by" UUID,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,
    "deleted_at" TIMESTAMPTZ(3),
    "project_id" UUID NOT NULL,
    "bmp_type_id" UUID NOT NULL,
    "name" TEXT NOT NULL,
    "external_id" TEXT,
    "status" TEXT NOT NULL,
    "install_date" DATE,
    "removed_date" DATE,
    "drainage_acres" DOUBLE PRECISION,
    "land_use" TEXT,
    "additional_land_uses" JSONB NOT NULL,
    "location" JSONB,
    "maintenance_interval_days" INTEGER,
    "imported_last_inspection_date" DATE,
    "last_inspected_at" TIMESTAMPTZ(3),
    "last_inspected_date" DATE,
    "downstream_bmp_id" UUID,
    "watershed_id" UUID,
    "responsible_contact_id" UUID,
    "ownership" TEXT,
    "notes" TEXT NOT NULL,

    CONSTRAINT "bmps_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "inspections" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "created_by" UUID,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,
    "deleted_at" TIMESTAMPTZ(3),
    "project_id" UUID NOT NULL,
    "template_id" UUID NOT NULL,
    "template_version" INTEGER NOT NULL,
    "template_version_id" UUID NOT NULL,
    "inspector_id" UUID NOT NULL,
    "date" TIMESTAMPTZ(3) NOT NULL,
    "site_inaccessible" BOOLEAN NOT NULL,
    "status" TEXT NOT NULL,
    "visit_type" TEXT NOT NULL,
    "result" TEXT,
    "bmp_ids" UUID[],
    "inspected_bmps" JSONB NOT NULL,
    "weather" TEXT NOT NULL,
    "rainfall_inches" DOUBLE PRECISION,
    "attendees" TEXT NOT NULL,
    "overview_photo_ids" UUID[],
    "notes" TEXT NOT NULL,
    "responses" JSONB NOT NULL,
    "failed_item_keys" TEXT[],
    "certification" JSONB,
    "submitted_at" TIMESTAMPTZ(3),
    "submitted_by" UUID,
    "reopen_reason" TEXT NOT NULL,
    "previous_submissions" JSONB NOT NULL,

    CONSTRAINT "inspections_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "work_items" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "created_by" UUID,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,
    "deleted_at" TIMESTAMPTZ(3),
    "project_id" UUID NOT NULL,
    "inspection_id" UUID,
    "item_key" TEXT,
    "bmp_id" UUID,
    "description" TEXT NOT NULL,
    "due_date" DATE NOT NULL,
    "assignee_contact_id" UUID,
    "status" TEXT NOT NULL,
    "closed_at" TIMESTAMPTZ(3),

    CONSTRAINT "work_items_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "complaints" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "created_by" UUID,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,
    "deleted_at" TIMESTAMPTZ(3),
    "project_id" UUID,
    "received_date" DATE NOT NULL,
    "description" TEXT NOT NULL,
    "reporter_contact_id" UUID,
    "location" JSONB,
    "status" TEXT NOT NULL,
    "resolved_date" DATE,
    "resolution" TEXT NOT NULL,

    CONSTRAINT "complaints_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "comments" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "created_by" UUID,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,
    "deleted_at" TIMESTAMPTZ(3),
    "project_id" UUID NOT NULL,
    "author_id" UUID NOT NULL,
    "text" TEXT NOT NULL,

    CONSTRAINT "comments_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "photo_records" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "created_by" UUID,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,
    "deleted_at" TIMESTAMPTZ(3),
    "parent_type" TEXT NOT NULL,
    "parent_id" UUID NOT NULL,
    "taken_at" TIMESTAMPTZ(3) NOT NULL,
    "lat" DOUBLE PRECISION,
    "lng" DOUBLE PRECISION,
    "file_name" TEXT NOT NULL,
    "url" TEXT,
    "content_type" TEXT,

    CONSTRAINT "photo_records_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "activity_entries" (
    "id" UUID NOT NULL,
    "organization_id" UUID NOT NULL,
    "created_at" TIMESTAMPTZ(3) NOT NULL,
    "created_by" UUID,
    "updated_at" TIMESTAMPTZ(3) NOT NULL,
    "deleted_at" TIMESTAMPTZ(3),
    "project_id" UUID,
    "resource" TEXT NOT NULL,
    "record_id" UUID NOT NULL,
    "kind" TEXT NOT NULL,
    "text" TEXT NOT NULL,
    "details" JSONB NOT NULL,

    CONSTRAINT "activity_entries_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE INDEX "invitations_organization_id_email_idx" ON "invitations"("organization_id", "email");

-- CreateIndex
CREATE INDEX "refresh_tokens_session_id_idx" ON "refresh_tokens"("session_id");

-- CreateIndex
CREATE INDEX "refresh_tokens_user_id_idx" ON "refresh_tokens"("user_id");

-- CreateIndex
CREATE INDEX "record_history_record_id_idx" ON "record_history"("record_id");

-- CreateIndex
CREATE INDEX "report_snapshots_organization_id_created_at_idx" ON "report_snapshots"("organization_id", "created_at");

-- CreateIndex
CREATE INDEX "password_attempts_expires_at_idx" ON "password_attempts"("expires_at");

-- CreateIndex
CREATE INDEX "settings_organization_id_updated_at_id_idx" ON "settings"("organization_id", "updated_at", "id");

-- CreateIndex
CREATE UNIQUE INDEX "users_email_key" ON "users"("email");

-- CreateIndex
CREATE INDEX "users_organization_id_updated_at_id_idx" ON "users"("organization_id", "updated_at", "id");

-- CreateIndex
CREATE INDEX "bmp_types_organization_id_updated_at_id_idx" ON "bmp_types"("organization_id", "updated_at", "id");

-- CreateIndex
CREATE INDEX "loading_rates_organization_id_updated_at_id_idx" ON "loading_rates"("organization_id", "updated_at", "id");

-- CreateIndex
CREATE INDEX "watersheds_organization_id_updated_at_id_idx" ON "watersheds"("organization_id", "updated_at", "id");

-- CreateIndex
CREATE INDEX "fee_types_organization_id_updated_at_id_idx" ON "fee_types"("organization_id", "updated_at", "id");

-- CreateIndex
CREATE INDEX "bond_types_organization_id_updated_at_id_idx" ON "bond_types"("organization_id", "updated_at", "id");

-- CreateIndex
CREATE INDEX "templates_organization_id_updated_at_id_idx" ON "templates"("organization_id", "updated_at", "id");

-- CreateIndex
CREATE INDEX "template_versions_organization_id_updated_at_id_idx" ON "template_versions"("organization_id", "updated_at", "id");

-- CreateIndex
CREATE UNIQUE INDEX "template_versions_organization_id_template_id_version_key" ON "template_versions"("organization_id", "template_id", "version");

-- CreateIndex
CREATE INDEX "contacts_organization_id_updated_at_id_idx" ON "contacts"("organization_id", "updated_at", "id");

-- CreateIndex
CREATE INDEX "contacts_project_ids_idx" ON "contacts" USING GIN ("project_ids");

-- CreateIndex
CREATE INDEX "projects_organization_id_updated_at_id_idx" ON "projects"("organization_id", "updated_at", "id");

-- CreateIndex
CREATE INDEX "projects_organization_id_status_idx" ON "projects"("organization_id", "status");

-- CreateIndex
CREATE INDEX "projects_organization_id_owner_contact_id_idx" ON "projects"("organization_id", "owner_contact_id");

-- CreateIndex
CREATE INDEX "projects_organization_id_assigned_inspector_id_idx" ON "projects"("organization_id", "assigned_inspector_id");

-- CreateIndex
CREATE INDEX "submittals_organization_id_updated_at_id_idx" ON "submittals"("organization_id", "updated_at", "id");

-- CreateIndex
CREATE INDEX "submittals_organization_id_project_id_idx" ON "submittals"("organization_id", "project_id");

-- CreateIndex
CREATE INDEX "submittals_organization_id_decision_received_date_idx" ON "submittals"("organization_id", "decision", "received_date");

-- CreateIndex
CREATE INDEX "fees_organization_id_updated_at_id_idx" ON "fees"("organization_id", "updated_at", "id");

-- CreateIndex
CREATE INDEX "fees_organization_id_project_id_idx" ON "fees"("organization_id", "project_id");

-- CreateIndex
CREATE INDEX "bonds_organization_id_updated_at_id_idx" ON "bonds"("organization_id", "updated_at", "id");

-- CreateIndex
CREATE INDEX "bonds_organization_id_project_id_idx" ON "bonds"("organization_id", "project_id");

-- CreateIndex
CREATE INDEX "bmps_organization_id_updated_at_id_idx" ON "bmps"("organization_id", "updated_at", "id");

-- CreateIndex
CREATE INDEX "bmps_organization_id_project_id_idx" ON "bmps"("organization_id", "project_id");

-- CreateIndex
CREATE INDEX "bmps_organization_id_bmp_type_id_idx" ON "bmps"("organization_id", "bmp_type_id");

-- CreateIndex
CREATE INDEX "bmps_organization_id_downstream_bmp_id_idx" ON "bmps"("organization_id", "downstream_bmp_id");

-- CreateIndex
CREATE INDEX "bmps_organization_id_watershed_id_idx" ON "bmps"("organization_id", "watershed_id");

-- CreateIndex
CREATE INDEX "bmps_organization_id_responsible_contact_id_idx" ON "bmps"("organization_id", "responsible_contact_id");

-- CreateIndex
CREATE INDEX "inspections_organization_id_updated_at_id_idx" ON "inspections"("organization_id", "updated_at", "id");

-- CreateIndex
CREATE INDEX "inspections_organization_id_project_id_date_idx" ON "inspections"("organization_id", "project_id", "date");

-- CreateIndex
CREATE INDEX "inspections_organization_id_template_id_date_idx" ON "inspections"("organization_id", "template_id", "date");

-- CreateIndex
CREATE INDEX "inspections_organization_id_inspector_id_status_idx" ON "inspections"("organization_id", "inspector_id", "status");

-- CreateIndex
CREATE INDEX "inspections_bmp_ids_idx" ON "inspections" USING GIN ("bmp_ids");

-- CreateIndex
CREATE INDEX "inspections_summary_idx" ON "inspections"("organization_id", "date", "id", "deleted_at", "status", "site_inaccessible", "result", "visit_type", "project_id", "template_id", "inspector_id");

-- CreateIndex
CREATE INDEX "work_items_organization_id_updated_at_id_idx" ON "work_items"("organization_id", "updated_at", "id");

-- CreateIndex
CREATE INDEX "work_items_organization_id_project_id_idx" ON "work_items"("organization_id", "project_id");

-- CreateIndex
CREATE INDEX "work_items_organization_id_inspection_id_idx" ON "work_items"("organization_id", "inspection_id");

-- CreateIndex
CREATE INDEX "work_items_organization_id_bmp_id_idx" ON "work_items"("organization_id", "bmp_id");

-- CreateIndex
CREATE INDEX "work_items_organization_id_assignee_contact_id_idx" ON "work_items"("organization_id", "assignee_contact_id");

-- CreateIndex
CREATE INDEX "work_items_organization_id_status_due_date_idx" ON "work_items"("organization_id", "status", "due_date");

-- CreateIndex
CREATE INDEX "complaints_organization_id_updated_at_id_idx" ON "complaints"("organization_id", "updated_at", "id");

-- CreateIndex
CREATE INDEX "complaints_organization_id_project_id_idx" ON "complaints"("organization_id", "project_id");

-- CreateIndex
CREATE INDEX "complaints_organization_id_reporter_contact_id_idx" ON "complaints"("organization_id", "reporter_contact_id");

-- CreateIndex
CREATE INDEX "complaints_organization_id_received_date_idx" ON "complaints"("organization_id", "received_date");

-- CreateIndex
CREATE INDEX "comments_organization_id_updated_at_id_idx" ON "comments"("organization_id", "updated_at", "id");

-- CreateIndex
CREATE INDEX "comments_organization_id_project_id_idx" ON "comments"("organization_id", "project_id");

-- CreateIndex
CREATE INDEX "photo_records_organization_id_updated_at_id_idx" ON "photo_records"("organization_id", "updated_at", "id");

-- CreateIndex
CREATE INDEX "photo_records_organization_id_parent_id_idx" ON "photo_records"("organization_id", "parent_id");

-- CreateIndex
CREATE INDEX "activity_entries_organization_id_updated_at_id_idx" ON "activity_entries"("organization_id", "updated_at", "id");

-- CreateIndex
CREATE INDEX "activity_entries_organization_id_project_id_created_at_idx" ON "activity_entries"("organization_id", "project_id", "created_at");

-- CreateIndex
CREATE INDEX "activity_entries_organization_id_record_id_idx" ON "activity_entries"("organization_id", "record_id");

-- AddForeignKey
ALTER TABLE "organization_clocks" ADD CONSTRAINT "organization_clocks_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "applied_mutations" ADD CONSTRAINT "applied_mutations_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "record_history" ADD CONSTRAINT "record_history_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "report_snapshots" ADD CONSTRAINT "report_snapshots_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "settings" ADD CONSTRAINT "settings_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "users" ADD CONSTRAINT "users_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "bmp_types" ADD CONSTRAINT "bmp_types_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "loading_rates" ADD CONSTRAINT "loading_rates_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "watersheds" ADD CONSTRAINT "watersheds_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "fee_types" ADD CONSTRAINT "fee_types_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "bond_types" ADD CONSTRAINT "bond_types_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "templates" ADD CONSTRAINT "templates_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "template_versions" ADD CONSTRAINT "template_versions_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "projects" ADD CONSTRAINT "projects_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "submittals" ADD CONSTRAINT "submittals_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "fees" ADD CONSTRAINT "fees_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "bonds" ADD CONSTRAINT "bonds_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "bmps" ADD CONSTRAINT "bmps_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "work_items" ADD CONSTRAINT "work_items_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "complaints" ADD CONSTRAINT "complaints_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "comments" ADD CONSTRAINT "comments_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "photo_records" ADD CONSTRAINT "photo_records_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "activity_entries" ADD CONSTRAINT "activity_entries_organization_id_fkey" FOREIGN KEY ("organization_id") REFERENCES "organizations"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- Case-insensitive unique fields. A deleted record frees its value.
CREATE UNIQUE INDEX "bmp_types_name_key" ON "bmp_types"("organization_id", lower("name")) WHERE "deleted_at" IS NULL;
CREATE UNIQUE INDEX "loading_rates_land_use_key" ON "loading_rates"("organization_id", lower("land_use")) WHERE "deleted_at" IS NULL;
CREATE UNIQUE INDEX "watersheds_name_key" ON "watersheds"("organization_id", lower("name")) WHERE "deleted_at" IS NULL;
CREATE UNIQUE INDEX "fee_types_name_key" ON "fee_types"("organization_id", lower("name")) WHERE "deleted_at" IS NULL;
CREATE UNIQUE INDEX "bond_types_name_key" ON "bond_types"("organization_id", lower("name")) WHERE "deleted_at" IS NULL;
CREATE UNIQUE INDEX "projects_permit_no_key" ON "projects"("organization_id", lower("permit_no")) WHERE "deleted_at" IS NULL;
CREATE UNIQUE INDEX "bmps_external_id_key" ON "bmps"("organization_id", lower("external_id")) WHERE "deleted_at" IS NULL;
