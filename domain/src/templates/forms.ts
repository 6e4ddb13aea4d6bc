/** The editor's forms. A form is plain data, so an open one is stored with the draft. */
import type { ChecklistItem, TemplateContent } from '../schemas';
import { ITEM_DEFAULTS } from './item-fields';
import type { OutlineRow } from './rows';

export interface EditorForm {
  kind: 'details' | 'section' | 'item' | 'paste';
  title: string;
  initialValues: Record<string, unknown>;
  /** What was typed before a restart. */
  restoredValues?: Record<string, unknown>;
}

export const BLANK_OPTION = { label: '', fails: false, originalLabel: '' };

function getItemValues(item: Partial<ChecklistItem>): EditorForm['initialValues'] {
  return {
    text: '',
    guidance: '',
    regulationReference: '',
    unit: '',
    correctiveAction: '',
    condition: { itemKey: '', equals: '' },
    ...ITEM_DEFAULTS,
    ...item,
    sectionKey: item.sectionKey ?? '',
    minimum: item.minimum ?? '',
    maximum: item.maximum ?? '',
    daysToFix: item.daysToFix ?? '',
    // `originalLabel` identifies an option through renaming and reordering.
    options: item.options?.map((option) => ({ ...option, originalLabel: option.label })) ?? [
      BLANK_OPTION,
      BLANK_OPTION,
    ],
  };
}

export function createDetailsForm({ name, certificationStatement }: TemplateContent): EditorForm {
  return {
    kind: 'details',
    title: 'Name and certification',
    initialValues: { name, certificationStatement },
  };
}

export function createNewItemForm(key: string, sectionKey?: string): EditorForm {
  return { kind: 'item', title: 'New item', initialValues: getItemValues({ key, sectionKey }) };
}

const BLANK_SECTION = { title: '', repeatsPerBmp: false, bmpTypeIds: [] };

export function createNewSectionForm(key: string): EditorForm {
  return { kind: 'section', title: 'New section', initialValues: { ...BLANK_SECTION, key } };
}

export function createPasteForm(sectionKey = ''): EditorForm {
  return { kind: 'paste', title: 'Paste items', initialValues: { lines: '', sectionKey } };
}

export function createRowForm(row: OutlineRow): EditorForm {
  return row.kind === 'item'
    ? { kind: 'item', title: 'Edit item', initialValues: getItemValues(row.item) }
    : {
        kind: 'section',
        title: 'Edit section',
        initialValues: { ...BLANK_SECTION, ...row.section },
      };
}
