import type { ChecklistItem, TemplateContent } from '../schemas';

/** Picks the versioned fields from a template or a version. */
export function getTemplateContent({
  name,
  sections,
  items,
  certificationStatement,
}: TemplateContent): TemplateContent {
  return { name, sections, items, certificationStatement };
}

/** The items as the inspector meets them: those without a section, then section by section. */
export function getOrderedItems({
  sections,
  items,
}: Pick<TemplateContent, 'sections' | 'items'>): ChecklistItem[] {
  return [undefined, ...sections.map((section) => section.key)].flatMap((sectionKey) =>
    items.filter((item) => item.sectionKey === sectionKey),
  );
}
