import { inspectionSchema } from '../schemas';
import type { Inspection, Template, TemplateVersion } from '../schemas';
import { sortNewestFirst } from './findings';
import { hasBmpSection } from './subject';

export const inspectionStartSchema = inspectionSchema.pick({
  projectId: true,
  templateId: true,
  visitType: true,
  bmpIds: true,
});

/**
 * The latest version of each active checklist, by name. It ignores `template.version`, which on the
 * phone also counts edits that the server has not numbered.
 */
export function listStartableVersions(
  templates: readonly Template[],
  versions: readonly TemplateVersion[],
): TemplateVersion[] {
  const newestFirst = [...versions].sort((first, second) => second.version - first.version);
  return templates
    .filter((template) => template.active)
    .flatMap(({ id }) => newestFirst.find(({ templateId }) => templateId === id) ?? [])
    .sort((first, second) => first.name.localeCompare(second.name));
}

/** Among the checklists that suit a visit with or without BMPs: the site's last one, or the only one. */
export function suggestTemplateId(
  startableVersions: readonly TemplateVersion[],
  projectInspections: readonly Inspection[],
  hasBmps: boolean,
): string | null {
  const candidateIds = startableVersions
    .filter((version) => startableVersions.length === 1 || hasBmpSection(version) === hasBmps)
    .map(({ templateId }) => templateId);
  if (candidateIds.length === 1) return candidateIds[0] ?? null;
  const usedIds = sortNewestFirst(projectInspections).map(({ templateId }) => templateId);
  return usedIds.find((id) => candidateIds.includes(id)) ?? null;
}
