generator client {
  provider            = "prisma-client"
  output              = "../src/generated/prisma"
  moduleFormat        = "cjs"
  importFileExtension = ""
  compilerBuild       = "small"
}

datasource db {
  provider = "postgresql"
}

/// The name and time zone are in the `settings` record with the same id.
model Organization {
  id        String   @id @db.Uuid
  createdAt DateTime @default(now()) @map("created_at") @db.Timestamptz(3)

  clock            OrganizationClock?
  credentials      Credential[]
  invitations      Invitation[]
  refreshTokens    RefreshToken[]
  appliedMutations AppliedMutation[]
  recordHistory    RecordHistory[]
  reportSnapshots  ReportSnapshot[]
  snapshotBatches  ReportSnapshotBatch[]
  settings         Settings[]
  users            User[]
  bmpTypes         BmpType[]
  loadingRates     LoadingRate[]
  watersheds       Watershed[]
  feeTypes         FeeType[]
  bondTypes        BondType[]
  templates        Template[]
  templateVersions TemplateVersion[]
  contacts         Contact[]
  projects         Project[]
  submittals       Submittal[]
  fees             Fee[]
  bonds            Bond[]
  bmps             Bmp[]
  inspections      Inspection[]
  workItems        WorkItem[]
  complaints       Complaint[]
  comments         Comment[]
  photoRecords     PhotoRecord[]
  activityEntries  ActivityEntry[]

  @@map("organizations")
}

/// Every write transaction locks this row first, so commit order equals `updatedAt` order.
/// `epoch` changes after a database restore, which expires every sync cursor.
model OrganizationClock {
  organizationId String   @id @map("organization_id") @db.Uuid
  lastWriteAt    DateTime @default(now()) @map("last_write_at") @db.Timestamptz(3)
  epoch          String   @default(dbgenerated("gen_random_uuid()")) @db.Uuid

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@map("organization_clocks")
}

/// Separate from `users`, all of whose columns are sent to clients.
model Credential {
  userId         String @id @map("user_id") @db.Uuid
  organizationId String @map("organization_id") @db.Uuid
  passwordHash   String @map("password_hash")

  tenant Organization @relation(fields: [organizationId], references: [id])
  user   User         @relation(fields: [userId], references: [id])

  @@map("credentials")
}

/// Deleted when used. `email` is null in the invitation of an organization's first user.
model Invitation {
  codeHash       String   @id @map("code_hash")
  organizationId String   @map("organization_id") @db.Uuid
  email          String?
  expiresAt      DateTime @map("expires_at") @db.Timestamptz(3)

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@index([organizationId, email])
  @@map("invitations")
}

/// A session lasts as long as it has a token. Each refresh adds a token of the next `generation`.
model RefreshToken {
  tokenHash      String   @id @map("token_hash")
  organizationId String   @map("organization_id") @db.Uuid
  userId         String   @map("user_id") @db.Uuid
  sessionId      String   @map("session_id") @db.Uuid
  generation     Int
  expiresAt      DateTime @map("expires_at") @db.Timestamptz(3)

  tenant Organization @relation(fields: [organizationId], references: [id])
  user   User         @relation(fields: [userId], references: [id])

  @@index([sessionId])
  @@index([userId])
  @@map("refresh_tokens")
}

/// Makes the replay of a mutation harmless.
model AppliedMutation {
  organizationId String   @map("organization_id") @db.Uuid
  mutationId     String   @map("mutation_id")
  resource       String
  recordId       String   @map("record_id") @db.Uuid
  appliedAt      DateTime @default(now()) @map("applied_at") @db.Timestamptz(3)

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@id([organizationId, mutationId])
  @@map("applied_mutations")
}

/// `previousValues` maps each changed field to its value before the write. It is null for a creation.
model RecordHistory {
  id             BigInt   @id @default(autoincrement())
  organizationId String   @map("organization_id") @db.Uuid
  resource       String
  recordId       String   @map("record_id") @db.Uuid
  changedAt      DateTime @map("changed_at") @db.Timestamptz(3)
  changedBy      String?  @map("changed_by") @db.Uuid
  previousValues Json?    @map("previous_values")

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@index([recordId])
  @@map("record_history")
}

/// A report as it was filed.
model ReportSnapshot {
  id             String   @id @default(uuid()) @db.Uuid
  organizationId String   @map("organization_id") @db.Uuid
  name           String
  reportType     String   @map("report_type")
  query          Json
  /// The report without its rows.
  result         Json
  /// The load inputs without their BMPs.
  inputs         Json?
  /// The summary that this report was filed with, because it lists the records behind its counts.
  parentId       String?  @map("parent_id") @db.Uuid
  createdBy      String   @map("created_by") @db.Uuid
  createdAt      DateTime @default(now()) @map("created_at") @db.Timestamptz(3)

  tenant  Organization          @relation(fields: [organizationId], references: [id])
  parent  ReportSnapshot?       @relation("sources", fields: [parentId], references: [id], onDelete: Restrict)
  sources ReportSnapshot[]      @relation("sources")
  batches ReportSnapshotBatch[]

  @@index([organizationId, createdAt])
  @@map("report_snapshots")
}

/// A part of a snapshot's rows or BMPs, which can be too many for one value. Ordered by `id`.
model ReportSnapshotBatch {
  id             Int    @id @default(autoincrement())
  organizationId String @map("organization_id") @db.Uuid
  snapshotId     String @map("snapshot_id") @db.Uuid
  /// `rows` or `bmps`.
  kind           String
  items          Json

  tenant   Organization   @relation(fields: [organizationId], references: [id])
  snapshot ReportSnapshot @relation(fields: [snapshotId], references: [id])

  @@index([snapshotId])
  @@map("report_snapshot_batches")
}

/// Password attempts since the last success. `keyHash` covers the client address and the email.
model PasswordAttempt {
  keyHash      String   @id @map("key_hash")
  attemptCount Int      @map("attempt_count")
  expiresAt    DateTime @map("expires_at") @db.Timestamptz(3)

  @@index([expiresAt])
  @@map("password_attempts")
}

// One table for each resource. A column is the snake_case form of its field in @siltline/domain.
// References between records have no foreign key: the write rules check them under the clock row,
// and also refuse a deleted target or one of another organization.
// Prisma cannot declare the case-insensitive unique indexes, so those are only in the migration.

model Settings {
  id             String    @id @db.Uuid
  organizationId String    @map("organization_id") @db.Uuid
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  createdBy      String?   @map("created_by") @db.Uuid
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz(3)
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz(3)

  organizationName        String  @map("organization_name")
  timeZone                String  @map("time_zone")
  reportingYearStartMonth Int     @map("reporting_year_start_month")
  defaultSiteIntervalDays Int     @map("default_site_interval_days")
  dueSoonDays             Int     @map("due_soon_days")
  tileUrlTemplate         String? @map("tile_url_template")

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@index([organizationId, updatedAt, id])
  @@map("settings")
}

model User {
  id             String    @id @db.Uuid
  organizationId String    @map("organization_id") @db.Uuid
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  createdBy      String?   @map("created_by") @db.Uuid
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz(3)
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz(3)

  email       String  @unique
  displayName String  @map("display_name")
  role        String
  active      Boolean

  tenant        Organization   @relation(fields: [organizationId], references: [id])
  credential    Credential?
  refreshTokens RefreshToken[]

  @@index([organizationId, updatedAt, id])
  @@map("users")
}

model BmpType {
  id             String    @id @db.Uuid
  organizationId String    @map("organization_id") @db.Uuid
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  createdBy      String?   @map("created_by") @db.Uuid
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz(3)
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz(3)

  name                           String
  removalSedimentPct             Float? @map("removal_sediment_pct")
  removalNPct                    Float? @map("removal_n_pct")
  removalPPct                    Float? @map("removal_p_pct")
  defaultMaintenanceIntervalDays Int?   @map("default_maintenance_interval_days")
  source                         String

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@index([organizationId, updatedAt, id])
  @@map("bmp_types")
}

model LoadingRate {
  id             String    @id @db.Uuid
  organizationId String    @map("organization_id") @db.Uuid
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  createdBy      String?   @map("created_by") @db.Uuid
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz(3)
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz(3)

  landUse        String @map("land_use")
  sedimentLbAcYr Float? @map("sediment_lb_ac_yr")
  nLbAcYr        Float? @map("n_lb_ac_yr")
  pLbAcYr        Float? @map("p_lb_ac_yr")
  source         String

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@index([organizationId, updatedAt, id])
  @@map("loading_rates")
}

model Watershed {
  id             String    @id @db.Uuid
  organizationId String    @map("organization_id") @db.Uuid
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  createdBy      String?   @map("created_by") @db.Uuid
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz(3)
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz(3)

  name             String
  targetSedimentLb Float?    @map("target_sediment_lb")
  targetNLb        Float?    @map("target_n_lb")
  targetPLb        Float?    @map("target_p_lb")
  targetDate       DateTime? @map("target_date") @db.Date

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@index([organizationId, updatedAt, id])
  @@map("watersheds")
}

model FeeType {
  id             String    @id @db.Uuid
  organizationId String    @map("organization_id") @db.Uuid
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  createdBy      String?   @map("created_by") @db.Uuid
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz(3)
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz(3)

  name          String
  defaultAmount Decimal? @map("default_amount") @db.Decimal(14, 2)

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@index([organizationId, updatedAt, id])
  @@map("fee_types")
}

model BondType {
  id             String    @id @db.Uuid
  organizationId String    @map("organization_id") @db.Uuid
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  createdBy      String?   @map("created_by") @db.Uuid
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz(3)
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz(3)

  name          String
  defaultAmount Decimal? @map("default_amount") @db.Decimal(14, 2)

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@index([organizationId, updatedAt, id])
  @@map("bond_types")
}

model Template {
  id             String    @id @db.Uuid
  organizationId String    @map("organization_id") @db.Uuid
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  createdBy      String?   @map("created_by") @db.Uuid
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz(3)
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz(3)

  name                   String
  sections               Json
  items                  Json
  certificationStatement String  @map("certification_statement")
  active                 Boolean
  version                Int
  versionNote            String  @map("version_note")

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@index([organizationId, updatedAt, id])
  @@map("templates")
}

model TemplateVersion {
  id             String    @id @db.Uuid
  organizationId String    @map("organization_id") @db.Uuid
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  createdBy      String?   @map("created_by") @db.Uuid
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz(3)
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz(3)

  templateId             String @map("template_id") @db.Uuid
  version                Int
  name                   String
  sections               Json
  items                  Json
  certificationStatement String @map("certification_statement")
  note                   String

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@unique([organizationId, templateId, version])
  @@index([organizationId, updatedAt, id])
  @@map("template_versions")
}

model Contact {
  id             String    @id @db.Uuid
  organizationId String    @map("organization_id") @db.Uuid
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  createdBy      String?   @map("created_by") @db.Uuid
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz(3)
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz(3)

  name         String
  organization String
  role         String
  email        String
  phone        String
  projectIds   String[] @map("project_ids") @db.Uuid

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@index([organizationId, updatedAt, id])
  @@index([projectIds], type: Gin)
  @@map("contacts")
}

model Project {
  id             String    @id @db.Uuid
  organizationId String    @map("organization_id") @db.Uuid
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  createdBy      String?   @map("created_by") @db.Uuid
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz(3)
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz(3)

  name                   String
  permitNo               String    @map("permit_no")
  address                String
  status                 String
  statusHistory          Json      @map("status_history")
  disturbedAcres         Float?    @map("disturbed_acres")
  boundary               Json?
  boundaryAcres          Float?    @map("boundary_acres")
  location               Json?
  approvedDate           DateTime? @map("approved_date") @db.Date
  ownerContactId         String?   @map("owner_contact_id") @db.Uuid
  assignedInspectorId    String?   @map("assigned_inspector_id") @db.Uuid
  inspectionIntervalDays Int?      @map("inspection_interval_days")
  lastInspectedDate      DateTime? @map("last_inspected_date") @db.Date

  // PostgreSQL generates these from `statusHistory`, for reports. They are not fields of the record.
  planReviewDays       Unsupported("datemultirange")? @default(dbgenerated()) @map("plan_review_days")
  postConstructionDays Unsupported("datemultirange")? @default(dbgenerated()) @map("post_construction_days")

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@index([organizationId, updatedAt, id])
  @@index([organizationId, status])
  @@index([organizationId, ownerContactId])
  @@index([organizationId, assignedInspectorId])
  @@map("projects")
}

model Submittal {
  id             String    @id @db.Uuid
  organizationId String    @map("organization_id") @db.Uuid
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  createdBy      String?   @map("created_by") @db.Uuid
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz(3)
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz(3)

  projectId      String    @map("project_id") @db.Uuid
  revision       Int
  receivedDate   DateTime  @map("received_date") @db.Date
  reviewerId     String?   @map("reviewer_id") @db.Uuid
  decision       String
  decisionDate   DateTime? @map("decision_date") @db.Date
  comments       String
  attachmentUrls String[]  @map("attachment_urls")

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@index([organizationId, updatedAt, id])
  @@index([organizationId, projectId])
  @@index([organizationId, decision, receivedDate])
  @@map("submittals")
}

model Fee {
  id             String    @id @db.Uuid
  organizationId String    @map("organization_id") @db.Uuid
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  createdBy      String?   @map("created_by") @db.Uuid
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz(3)
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz(3)

  projectId String    @map("project_id") @db.Uuid
  type      String
  amount    Decimal   @db.Decimal(14, 2)
  dueDate   DateTime  @map("due_date") @db.Date
  paidDate  DateTime? @map("paid_date") @db.Date
  status    String

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@index([organizationId, updatedAt, id])
  @@index([organizationId, projectId])
  @@map("fees")
}

model Bond {
  id             String    @id @db.Uuid
  organizationId String    @map("organization_id") @db.Uuid
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  createdBy      String?   @map("created_by") @db.Uuid
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz(3)
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz(3)

  projectId      String    @map("project_id") @db.Uuid
  type           String
  amount         Decimal   @db.Decimal(14, 2)
  postedDate     DateTime  @map("posted_date") @db.Date
  releasedDate   DateTime? @map("released_date") @db.Date
  releasedAmount Decimal?  @map("released_amount") @db.Decimal(14, 2)
  status         String

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@index([organizationId, updatedAt, id])
  @@index([organizationId, projectId])
  @@map("bonds")
}

model Bmp {
  id             String    @id @db.Uuid
  organizationId String    @map("organization_id") @db.Uuid
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  createdBy      String?   @map("created_by") @db.Uuid
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz(3)
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz(3)

  projectId                  String    @map("project_id") @db.Uuid
  bmpTypeId                  String    @map("bmp_type_id") @db.Uuid
  name                       String
  externalId                 String?   @map("external_id")
  status                     String
  installDate                DateTime? @map("install_date") @db.Date
  removedDate                DateTime? @map("removed_date") @db.Date
  drainageAcres              Float?    @map("drainage_acres")
  landUse                    String?   @map("land_use")
  additionalLandUses         Json      @map("additional_land_uses")
  location                   Json?
  maintenanceIntervalDays    Int?      @map("maintenance_interval_days")
  importedLastInspectionDate DateTime? @map("imported_last_inspection_date") @db.Date
  lastInspectedAt            DateTime? @map("last_inspected_at") @db.Timestamptz(3)
  lastInspectedDate          DateTime? @map("last_inspected_date") @db.Date
  downstreamBmpId            String?   @map("downstream_bmp_id") @db.Uuid
  watershedId                String?   @map("watershed_id") @db.Uuid
  responsibleContactId       String?   @map("responsible_contact_id") @db.Uuid
  ownership                  String?
  notes                      String

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@index([organizationId, updatedAt, id])
  @@index([organizationId, projectId])
  @@index([organizationId, bmpTypeId])
  @@index([organizationId, downstreamBmpId])
  @@index([organizationId, watershedId])
  @@index([organizationId, responsibleContactId])
  @@map("bmps")
}

model Inspection {
  id             String    @id @db.Uuid
  organizationId String    @map("organization_id") @db.Uuid
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  createdBy      String?   @map("created_by") @db.Uuid
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz(3)
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz(3)

  projectId           String    @map("project_id") @db.Uuid
  templateId          String    @map("template_id") @db.Uuid
  templateVersion     Int       @map("template_version")
  templateVersionId   String    @map("template_version_id") @db.Uuid
  inspectorId         String    @map("inspector_id") @db.Uuid
  date                DateTime  @db.Timestamptz(3)
  siteInaccessible    Boolean   @map("site_inaccessible")
  status              String
  visitType           String    @map("visit_type")
  result              String?
  bmpIds              String[]  @map("bmp_ids") @db.Uuid
  inspectedBmps       Json      @map("inspected_bmps")
  weather             String
  rainfallInches      Float?    @map("rainfall_inches")
  attendees           String
  overviewPhotoIds    String[]  @map("overview_photo_ids") @db.Uuid
  notes               String
  responses           Json
  failedItemKeys      String[]  @map("failed_item_keys")
  certification       Json?
  submittedAt         DateTime? @map("submitted_at") @db.Timestamptz(3)
  submittedBy         String?   @map("submitted_by") @db.Uuid
  reopenReason        String    @map("reopen_reason")
  previousSubmissions Json      @map("previous_submissions")

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@index([organizationId, updatedAt, id])
  @@index([organizationId, projectId, date])
  @@index([organizationId, templateId, date])
  @@index([organizationId, inspectorId, status])
  @@index([bmpIds], type: Gin)
  // Lists and reports filter, count and sort on this index without reading the wide rows.
  @@index([organizationId, date, id, deletedAt, status, siteInaccessible, result, visitType, projectId, templateId, inspectorId], map: "inspections_summary_idx")
  @@map("inspections")
}

model WorkItem {
  id             String    @id @db.Uuid
  organizationId String    @map("organization_id") @db.Uuid
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  createdBy      String?   @map("created_by") @db.Uuid
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz(3)
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz(3)

  projectId         String    @map("project_id") @db.Uuid
  inspectionId      String?   @map("inspection_id") @db.Uuid
  itemKey           String?   @map("item_key")
  bmpId             String?   @map("bmp_id") @db.Uuid
  description       String
  dueDate           DateTime  @map("due_date") @db.Date
  assigneeContactId String?   @map("assignee_contact_id") @db.Uuid
  status            String
  closedAt          DateTime? @map("closed_at") @db.Timestamptz(3)

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@index([organizationId, updatedAt, id])
  @@index([organizationId, projectId])
  @@index([organizationId, inspectionId])
  @@index([organizationId, bmpId])
  @@index([organizationId, assigneeContactId])
  @@index([organizationId, status, dueDate])
  @@map("work_items")
}

model Complaint {
  id             String    @id @db.Uuid
  organizationId String    @map("organization_id") @db.Uuid
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  createdBy      String?   @map("created_by") @db.Uuid
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz(3)
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz(3)

  projectId         String?   @map("project_id") @db.Uuid
  receivedDate      DateTime  @map("received_date") @db.Date
  description       String
  reporterContactId String?   @map("reporter_contact_id") @db.Uuid
  location          Json?
  status            String
  resolvedDate      DateTime? @map("resolved_date") @db.Date
  resolution        String

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@index([organizationId, updatedAt, id])
  @@index([organizationId, projectId])
  @@index([organizationId, reporterContactId])
  @@index([organizationId, receivedDate])
  @@map("complaints")
}

model Comment {
  id             String    @id @db.Uuid
  organizationId String    @map("organization_id") @db.Uuid
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  createdBy      String?   @map("created_by") @db.Uuid
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz(3)
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz(3)

  projectId String @map("project_id") @db.Uuid
  authorId  String @map("author_id") @db.Uuid
  text      String

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@index([organizationId, updatedAt, id])
  @@index([organizationId, projectId])
  @@map("comments")
}

model PhotoRecord {
  id             String    @id @db.Uuid
  organizationId String    @map("organization_id") @db.Uuid
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  createdBy      String?   @map("created_by") @db.Uuid
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz(3)
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz(3)

  parentType  String   @map("parent_type")
  parentId    String   @map("parent_id") @db.Uuid
  takenAt     DateTime @map("taken_at") @db.Timestamptz(3)
  lat         Float?
  lng         Float?
  fileName    String   @map("file_name")
  url         String?
  contentType String?  @map("content_type")

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@index([organizationId, updatedAt, id])
  @@index([organizationId, parentId])
  @@map("photo_records")
}

model ActivityEntry {
  id             String    @id @db.Uuid
  organizationId String    @map("organization_id") @db.Uuid
  createdAt      DateTime  @map("created_at") @db.Timestamptz(3)
  createdBy      String?   @map("created_by") @db.Uuid
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz(3)
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz(3)

  projectId String? @map("project_id") @db.Uuid
  resource  String
  recordId  String  @map("record_id") @db.Uuid
  kind      String
  text      String
  details   Json

  tenant Organization @relation(fields: [organizationId], references: [id])

  @@index([organizationId, updatedAt, id])
  @@index([organizationId, projectId, createdAt])
  @@index([organizationId, recordId])
  @@map("activity_entries")
}
