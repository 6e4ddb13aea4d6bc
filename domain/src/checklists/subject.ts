import type { TemplateContent } from '../schemas';

type Sections = Pick<TemplateContent, 'sections'>;

export function hasBmpSection({ sections }: Sections): boolean {
  return sections.some((section) => section.repeatsPerBmp);
}

/**
 * The BMPs that the items outside a repeated section describe. An empty list means the whole site,
 * as it does in a checklist that has a section for its BMP items.
 */
export function getSubjectBmpIds(template: Sections, bmpIds: readonly string[]): readonly string[] {
  return hasBmpSection(template) ? [] : bmpIds;
}

/** An empty list is the whole site, which overlaps every BMP. */
export function doSubjectsOverlap(
  firstBmpIds: readonly string[],
  secondBmpIds: readonly string[],
): boolean {
  if (firstBmpIds.length === 0 || secondBmpIds.length === 0) return true;
  return firstBmpIds.some((id) => secondBmpIds.includes(id));
}
