import {
  compareTemplates,
  createPasteForm,
  moveRow,
  removeRow,
  summarizeChanges,
} from '../../src/templates';
import { CONTENT, POND, SWALE, editRow, getRow, patchItem, submitForm } from './fixtures';

function listChanges(content) {
  return compareTemplates(CONTENT, content, [POND, SWALE]);
}

it.each([
  ['Fence', { text: 'Silt fence' }, 'Item text', 'Fence', 'Silt fence'],
  ['Fence', { critical: false }, 'Critical', 'Yes', 'No'],
  ['Fence', { allowsNotApplicable: false }, 'Allow N/A', 'Yes', 'No'],
  ['Fence', { daysToFix: '0' }, 'Days to fix', '', '0'],
  ['Fence', { sectionKey: 'bmp' }, 'Section', 'Site', 'BMP'],
  [
    'Fence',
    { condition: { itemKey: 'permit', equals: 'na' } },
    'Depends on',
    '',
    'If "Permit" is N/A',
  ],
  ['Depth', { maximum: '2.5' }, 'Upper limit', '3', '2.5'],
  ['Runoff', { text: 'Discharge' }, 'Item text', 'Runoff', 'Discharge'],
  ['BMP', { bmpTypeIds: [] }, 'Asked', 'For each BMP (Bioswale and Wet pond)', 'For each BMP'],
])('describes %s with %j as one change', (title, values, label, before, after) => {
  expect(listChanges(editRow(CONTENT, title, values))).toMatchObject([
    { kind: 'changed', fields: [{ label, before, after }] },
  ]);
});

it('names only the moved item, not those that it passed', () => {
  expect(listChanges(moveRow(CONTENT, getRow(CONTENT, 'Fence'), 4))).toMatchObject([
    { kind: 'moved', subject: 'Fence', fields: [{ label: 'Position', before: '1', after: '3' }] },
  ]);
});

it('does not name the items of a moved section', () => {
  expect(listChanges(moveRow(CONTENT, getRow(CONTENT, 'BMP'), 0))).toMatchObject([
    { kind: 'moved', subject: 'Section: BMP' },
  ]);
});

it('counts changes by kind', () => {
  const content = submitForm(removeRow(CONTENT, getRow(CONTENT, 'Fence')), createPasteForm(), {
    lines: 'A\nB',
  });

  expect(summarizeChanges(listChanges({ ...content, name: 'Renamed' }))).toBe(
    '2 added, 1 removed, 1 changed',
  );
});

it('sees no change in a field that is set to its default', () => {
  expect(listChanges(patchItem('fence', { answerType: 'pass_fail', guidance: '' }))).toEqual([]);
});
