import type { ChecklistItem, ChecklistSection, TemplateContent } from '../schemas';

export type TemplateOutline = Pick<TemplateContent, 'sections' | 'items'>;

/** The organization's BMP types, which sections refer to by id. */
export type BmpTypeNames = readonly { id: string; name: string }[];

/** Picks the versioned fields from a template or a version. */
export function getTemplateContent({
  name,
  sections,
  items,
  certificationStatement,
}: TemplateContent): TemplateContent {
  return { name, sections, items, certificationStatement };
}

/** An undefined `sectionKey` selects the items without a section. */
export function listSectionItems(
  { items }: TemplateOutline,
  sectionKey: string | undefined,
): ChecklistItem[] {
  return items.filter((item) => item.sectionKey === sectionKey);
}

/** The items as the inspector meets them: those without a section, then section by section. */
export function getOrderedItems(outline: TemplateOutline): ChecklistItem[] {
  return [undefined, ...outline.sections.map((section) => section.key)].flatMap((sectionKey) =>
    listSectionItems(outline, sectionKey),
  );
}

export function findItem(
  { items }: TemplateOutline,
  key: string | null | undefined,
): ChecklistItem | undefined {
  return items.find((item) => item.key === key);
}

export function findSection(
  { sections }: TemplateOutline,
  key: string | undefined,
): ChecklistSection | undefined {
  return sections.find((section) => section.key === key);
}

export function getBmpTypeName(bmpTypeId: string, bmpTypes: BmpTypeNames): string {
  return bmpTypes.find(({ id }) => id === bmpTypeId)?.name ?? 'Deleted type';
}
