/** How a finished inspection reads, on the phone, on the web and in its PDF. */
import { formatTimestamp, getLocalDate } from '../dates';
import type {
  Certification,
  Inspection,
  InspectionContent,
  InspectionResult,
  PhotoRecord,
  PreviousSubmission,
  TemplateContent,
  WorkItem,
} from '../schemas';
import { formatEnumValue, formatList } from '../text';
import { buildQuestionGroups } from './layout';
import type { QuestionGroup } from './layout';

export const REOPENING_EXPLANATION =
  "The inspection goes back to its inspector's drafts, and does not count until it is submitted again. What was submitted stays readable, with your reason.";

export interface RecordContext {
  timeZone: string;
  users: readonly { id: string; displayName: string }[];
}

export interface InspectionDetail {
  label: string;
  /** Empty when nothing was recorded. */
  value: string;
}

/** The status for an inspection's one badge. */
export function getInspectionOutcome({
  status,
  result,
}: Pick<InspectionContent, 'status' | 'result'>): InspectionResult | 'draft' | 'no_access' {
  return status === 'draft' ? 'draft' : (result ?? 'no_access');
}

/** Earlier submissions are numbered from 1. Without `submissionNumber` it returns the current content. */
export function findSubmission(
  inspection: Inspection,
  submissionNumber?: number,
): Inspection | PreviousSubmission | null {
  if (submissionNumber === undefined) return inspection;
  return inspection.previousSubmissions[submissionNumber - 1] ?? null;
}

/** An earlier submission does not list the work items that were raised after it was reopened. */
export function listSubmissionWorkItems(
  content: Inspection | PreviousSubmission,
  inspectionWorkItems: readonly WorkItem[],
): WorkItem[] {
  return inspectionWorkItems
    .filter(({ createdAt }) => !('reopenedAt' in content) || createdAt <= content.reopenedAt)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

/** A visit without access has no questions, whatever was answered before that was recorded. */
export function buildVisitGroups(
  template: TemplateContent,
  inspection: Pick<InspectionContent, 'responses' | 'inspectedBmps' | 'siteInaccessible'>,
): QuestionGroup[] {
  return inspection.siteInaccessible ? [] : buildQuestionGroups(template, inspection);
}

function getUserName(userId: string | null, { users }: RecordContext): string {
  return users.find(({ id }) => id === userId)?.displayName ?? 'Unknown user';
}

export function listInspectionDetails(
  content: InspectionContent,
  context: RecordContext,
): InspectionDetail[] {
  const { rainfallInches, submittedAt } = content;
  const { timeZone } = context;
  const submitterName = getUserName(content.submittedBy, context);
  return [
    { label: 'Date', value: formatTimestamp(content.date, timeZone) },
    { label: 'Inspector', value: getUserName(content.inspectorId, context) },
    { label: 'Kind of visit', value: formatEnumValue(content.visitType) },
    { label: 'Weather', value: content.weather },
    { label: 'Rainfall', value: rainfallInches === null ? '' : `${rainfallInches} in` },
    { label: 'On site', value: content.attendees },
    {
      label: 'Submitted',
      value: submittedAt ? `${formatTimestamp(submittedAt, timeZone)}\nby ${submitterName}` : '',
    },
  ];
}

/** The BMPs by their names at the time of the visit. Those past `maxNameCount` are counted. */
export function describeInspectedBmps(
  { inspectedBmps }: Pick<InspectionContent, 'inspectedBmps'>,
  maxNameCount = Infinity,
): string {
  const names = inspectedBmps.map(({ name }) => name);
  return formatList(names, maxNameCount);
}

export function describeReopening(
  { reopenedAt, reopenedBy, reopenReason }: PreviousSubmission,
  context: RecordContext,
): string {
  const time = formatTimestamp(reopenedAt, context.timeZone);
  return `Reopened ${time} by ${getUserName(reopenedBy, context)}: ${reopenReason}`;
}

export function describeCertification(certification: Certification | null): string {
  if (!certification) return 'Not certified';
  return `Certified by ${certification.name}, certificate ${certification.certificateNumber}`;
}

/** The time and position of a photo. Five decimal places of a degree are about a meter. */
export function describePhoto(
  { takenAt, lat, lng }: PhotoRecord,
  timeZone: string,
): [time: string, position: string] {
  const position =
    lat === null || lng === null ? 'No position recorded' : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  return [formatTimestamp(takenAt, timeZone), position];
}

/** The reasons why `content` is not the final record of a completed inspection. */
export function listRecordWarnings(
  content: Inspection | PreviousSubmission,
  context: RecordContext,
): string[] {
  const warnings = [
    content.status === 'draft' && 'This is a draft. It is not submitted, and may still change.',
    'reopenedAt' in content &&
      `This is an earlier submission. ${describeReopening(content, context)}`,
    content.siteInaccessible &&
      'The site could not be accessed. This visit does not count as an inspection.',
  ];
  return warnings.filter((warning) => warning !== false);
}

/** For example `inspection-SW-24-001-2026-03-05.pdf`. The name is ASCII, so it is safe in a header. */
export function getPdfFileName(
  content: Pick<InspectionContent, 'date' | 'status'>,
  options: { permitNo?: string; timeZone: string; submissionNumber?: number },
): string {
  const { permitNo = '', timeZone, submissionNumber } = options;
  const parts = [
    'inspection',
    ...permitNo.slice(0, 60).split(/\W+/),
    getLocalDate(content.date, timeZone),
    content.status === 'draft' && 'draft',
    submissionNumber && `submission-${submissionNumber}`,
  ];
  return `${parts.filter(Boolean).join('-')}.pdf`;
}
