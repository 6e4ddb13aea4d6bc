import type { ChecklistItem, ChecklistSection, TemplateContent } from '../../schemas';

type StarterItem = Pick<ChecklistItem, 'key' | 'text'> & Partial<ChecklistItem>;

interface StarterOutline {
  name: string;
  certificationStatement?: string;
  sections: (ChecklistSection & { items: StarterItem[] })[];
}

export const STANDARD_CERTIFICATION =
  'I made this inspection in person on the date shown, and this report is a true and complete account of what I observed.';

/** Flattens an outline, in which each section holds its items, to a template's content. */
export function buildStarter({
  name,
  certificationStatement = '',
  sections,
}: StarterOutline): TemplateContent {
  return {
    name,
    certificationStatement,
    sections: sections.map(({ items, ...section }) => section),
    items: sections.flatMap((section) =>
      section.items.map((item) => ({
        requiresPhotoOnFail: false,
        sectionKey: section.key,
        ...item,
      })),
    ),
  };
}
