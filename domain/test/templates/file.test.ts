import { randomUUID } from 'node:crypto';
import { createTemplateFile, parseTemplateFile } from '../../src/templates';
import { CONTENT, POND, SWALE, patchItem } from './fixtures';

const FILE = createTemplateFile(CONTENT, [POND, SWALE]);

it('imports what it exported', () => {
  const draft = parseTemplateFile(`\uFEFF${FILE.content}`, [POND, SWALE]);

  expect(FILE.fileName).toBe('site-visit-checklist.json');
  expect(draft.content).toStrictEqual(CONTENT);
  expect(draft.warnings).toEqual([]);
});

it("matches another agency's BMP types by name, and names the others", () => {
  const otherPond = { id: randomUUID(), name: 'WET POND' };

  const { content, warnings } = parseTemplateFile(FILE.content, [otherPond]);

  expect(content.sections[1].bmpTypeIds).toEqual([otherPond.id]);
  expect(warnings).toEqual([
    '"BMP" names BMP types that you do not have: Bioswale. It now repeats only for the types that matched.',
  ]);
});

it('warns that a section without a matching type repeats for every BMP', () => {
  expect(parseTemplateFile(FILE.content, []).warnings[0]).toContain(
    'Wet pond and Bioswale. It now repeats for every BMP.',
  );
});

it.each([
  ['This is not a checklist file.', 'name,text'],
  ['This is not a checklist file.', 'null'],
  ['This is not a checklist file.', FILE.content.slice(0, 200)],
  [
    'This file is from a newer Siltline.',
    FILE.content.replace('"formatVersion": 1', '"formatVersion": 2'),
  ],
  [
    '"Fence": Choose an answer type.',
    createTemplateFile(patchItem('fence', { answerType: 'date' }), []).content,
  ],
  [
    '"Fence" has the same key',
    createTemplateFile(patchItem('fence', { key: 'permit' }), []).content,
  ],
])('refuses a file with: %s', (message, text) => {
  expect(() => parseTemplateFile(text, [])).toThrow(message);
});
