import type { ListQuery } from '../api';
import type { ActivityEntry, Template, TemplateContent, TemplateVersion, User } from '../schemas';
import { compareTemplates, hasSameContent } from './comparison';
import type { TemplateChange } from './comparison';
import type { FieldOption } from './conditions';
import type { BmpTypeNames } from './content';
import type { TemplateDraft } from './drafts';
import type { Confirmation } from './rows';

type UserNames = readonly Pick<User, 'id' | 'displayName'>[];

export const NO_CHANGES_MESSAGE = 'Nothing has changed, so there is no new version to save.';
export const NEW_VERSION_MESSAGE =
  'New inspections will use this version. Drafts and earlier inspections keep theirs.';

export const RETIRE_CONFIRMATION: Confirmation = {
  title: 'Retire this checklist?',
  message:
    'No new inspection can start from it. Drafts and earlier inspections keep it, and you can reactivate it at any time.',
  confirmLabel: 'Retire',
};

export function sortVersionsNewestFirst(versions: readonly TemplateVersion[]): TemplateVersion[] {
  return [...versions].sort((first, second) => second.version - first.version);
}

/** Active checklists first, then by name. */
export function sortTemplates(templates: readonly Template[]): Template[] {
  return [...templates].sort(
    (first, second) =>
      Number(second.active) - Number(first.active) || first.name.localeCompare(second.name),
  );
}

/** The response to this query of `inspections` has the number of a version's inspections as `totalCount`. */
export function createInspectionCountQuery(templateVersionId: string): ListQuery {
  return { templateVersionId, sort: 'date', limit: 1 };
}

export interface VersionComparison {
  title: string;
  changes: TemplateChange[];
  /** The versions that can be compared with, by number. */
  options: FieldOption[];
  otherNumber: string;
}

/**
 * Compares `version` with version `otherNumber`, from the older to the newer. Without `otherNumber`
 * it takes the version before, or for the first version the one after.
 */
export function compareVersions(
  versions: readonly TemplateVersion[],
  version: TemplateVersion,
  otherNumber: string | null,
  bmpTypes: BmpTypeNames,
): VersionComparison | null {
  const otherVersions = sortVersionsNewestFirst(versions).filter(({ id }) => id !== version.id);
  const other =
    otherVersions.find((candidate) => String(candidate.version) === otherNumber) ??
    otherVersions.find((candidate) => candidate.version < version.version) ??
    otherVersions.at(-1);
  if (!other) return null;
  const [older, newer] = other.version < version.version ? [other, version] : [version, other];
  return {
    title: `From version ${older.version} to version ${newer.version}`,
    changes: compareTemplates(older, newer, bmpTypes),
    options: otherVersions.map((option) => ({
      value: String(option.version),
      label: `Version ${option.version}`,
    })),
    otherNumber: String(other.version),
  };
}

export function getAuthorName({ createdBy }: TemplateVersion, users: UserNames): string {
  return users.find(({ id }) => id === createdBy)?.displayName ?? 'An administrator';
}

/** The warning before saving a draft of a checklist that was saved again since the draft began. */
export function findStaleDraftWarning(
  draft: TemplateDraft,
  template: TemplateContent | null,
): string | null {
  if (!template || hasSameContent(draft.base, template)) return null;
  return 'Another version was saved while you were editing. It stays in the history, and yours becomes the current one without its changes.';
}

/**
 * The notice for a current version that was saved without sight of the version before it.
 *
 * @param versions Newest first.
 * @param entries The template's activity. A conflict has the `updatedAt` of the version that caused it.
 */
export function findConflictNotice(
  versions: readonly TemplateVersion[],
  entries: readonly ActivityEntry[],
  users: UserNames,
): string | null {
  const [current, previous] = versions;
  if (!current || !previous) return null;
  if (
    !entries.some(({ kind, updatedAt }) => kind === 'conflict' && updatedAt === current.updatedAt)
  )
    return null;
  return (
    `${getAuthorName(previous, users)} saved version ${previous.version} while ${getAuthorName(current, users)} was editing. ` +
    `Both versions are kept, but version ${current.version} is in use and was written without the changes of version ${previous.version}.`
  );
}
