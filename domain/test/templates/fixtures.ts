import { randomUUID } from 'node:crypto';
import { parseInput } from '../../src/errors';
import { templateContentSchema } from '../../src/schemas';
import { createFormSchema, createRowForm, listOutlineRows } from '../../src/templates';

export const POND = { id: randomUUID(), name: 'Wet pond' };
export const SWALE = { id: randomUUID(), name: 'Bioswale' };

export const CONTENT = templateContentSchema.parse({
  name: 'Site visit',
  sections: [
    { key: 'site', title: 'Site' },
    { key: 'bmp', title: 'BMP', repeatsPerBmp: true, bmpTypeIds: [POND.id, SWALE.id] },
  ],
  items: [
    { key: 'permit', text: 'Permit' },
    { key: 'fence', text: 'Fence', sectionKey: 'site', critical: true },
    {
      key: 'runoff',
      text: 'Runoff',
      sectionKey: 'site',
      answerType: 'choice',
      options: [{ label: 'Clear' }, { label: 'Muddy', fails: true }],
    },
    {
      key: 'source',
      text: 'Source',
      sectionKey: 'site',
      answerType: 'text',
      condition: { itemKey: 'runoff', equals: 'Muddy' },
    },
    {
      key: 'depth',
      text: 'Depth',
      sectionKey: 'bmp',
      answerType: 'number',
      unit: 'in',
      maximum: 3,
    },
    {
      key: 'cleanout',
      text: 'Cleanout',
      sectionKey: 'bmp',
      condition: { itemKey: 'depth', equals: 'fail' },
    },
  ],
});

export function listTitles(content) {
  return listOutlineRows(content)
    .map(({ title }) => title)
    .join(', ');
}

export function getRow(content, title): any {
  return listOutlineRows(content).find((row) => row.title === title);
}

export function patchItem(key, changes) {
  return {
    ...CONTENT,
    items: CONTENT.items.map((item) => (item.key === key ? { ...item, ...changes } : item)),
  };
}

export function submitForm(content, form, values = {}) {
  return parseInput(createFormSchema(form.kind, content, randomUUID), {
    ...form.initialValues,
    ...values,
  });
}

export function editRow(content, title, values) {
  return submitForm(content, createRowForm(getRow(content, title)), values);
}

/** Stores the BMP types that `CONTENT` refers to. */
export function addBmpTypes(repository) {
  for (const bmpType of [POND, SWALE]) {
    repository.putRecord('bmp-types', { ...bmpType, deletedAt: null });
  }
}
