import { STARTER_TEMPLATES, listOutlineErrors, listUnusedStarters } from '../../src/templates';
import { createTestOrganization, getRejection } from '../organization';
import { CONTENT, patchItem } from './fixtures';

function getCreationError(content) {
  return getRejection(createTestOrganization().createRecord('templates', content));
}

function createCondition(itemKey, equals = 'fail') {
  return { condition: { itemKey, equals } };
}

it.each([
  ['"Fence" has the same key as an earlier item.', patchItem('fence', { key: 'permit' })],
  ['"Fence" is in a section that was removed.', patchItem('fence', { sectionKey: 'missing' })],
  ['"Fence" depends on an item that was removed.', patchItem('fence', createCondition('missing'))],
  [
    '"Fence" depends on "Runoff", which does not come before it.',
    patchItem('fence', createCondition('runoff')),
  ],
  [
    '"Fence" depends on "Fence", which does not come before it.',
    patchItem('fence', createCondition('fence')),
  ],
  [
    '"Depth" depends on "Source", whose answer is free text.',
    patchItem('depth', createCondition('source')),
  ],
  [
    '"Source" depends on "Runoff", which cannot be answered "Oily".',
    patchItem('source', createCondition('runoff', 'Oily')),
  ],
  [
    '"Cleanout" depends on "Depth", which cannot be answered "Fail".',
    patchItem('depth', { maximum: undefined }),
  ],
  [
    '"Fence" depends on "Depth", which repeats for each BMP in another section.',
    { ...patchItem('fence', createCondition('depth')), sections: [...CONTENT.sections].reverse() },
  ],
  ['"Fence" needs at least two options.', patchItem('fence', { answerType: 'choice' })],
  [
    '"Runoff" has the same option twice.',
    patchItem('runoff', { options: [{ label: 'Muddy' }, { label: 'muddy' }] }),
  ],
  ['"Depth" has a lower limit above its upper limit.', patchItem('depth', { minimum: 4 })],
  ['"Fence": Enter a whole number from 0 to 365.', patchItem('fence', { daysToFix: 366 })],
  ["Item 2: Enter the item's text.", patchItem('fence', { text: ' ' })],
  ['Section 1: Enter a section title.', { ...CONTENT, sections: [{ key: 'site' }] }],
  ['Add at least one item.', { ...CONTENT, items: [] }],
  ['Add at least one item.', { name: 'No items' }],
  ['A checklist can have at most 500 items.', { ...CONTENT, items: Array(501).fill({}) }],
])('refuses a template with: %s', async (message, content) => {
  expect(await getCreationError(content)).toMatchObject({ status: 422, message });
});

it('refuses content too large to be edited in one request', async () => {
  const items = Array.from({ length: 500 }, (_, index) => ({
    key: `${index}`,
    text: 'Item',
    guidance: 'x'.repeat(2000),
  }));

  expect((await getCreationError({ name: 'Long', items })).message).toContain(
    'at most 800,000 characters',
  );
});

it('gives the editor the row of each error', () => {
  expect(listOutlineErrors(patchItem('depth', { minimum: 4 }))).toMatchObject([
    { field: 'items.4', row: { title: 'Depth' } },
  ]);
});

it.each(STARTER_TEMPLATES)('accepts the starter $name', (starter) => {
  expect(listOutlineErrors(starter)).toEqual([]);
});

it('stops offering a starter that was added and renamed', () => {
  expect(listUnusedStarters([{ ...STARTER_TEMPLATES[0], name: 'Ours' }])).toEqual(
    STARTER_TEMPLATES.slice(1),
  );
});
