import { randomUUID } from 'node:crypto';
import {
  createEditorState,
  createNewItemForm,
  createPasteForm,
  createRowForm,
  duplicateRow,
  findItem,
  hasUnsavedWork,
  listConditionSources,
  moveRow,
  parsePastedLines,
  reduceEditorState,
  removeRow,
  shiftRow,
} from '../../src/templates';
import { CONTENT, editRow, getRow, listTitles, submitForm } from './fixtures';

describe('reordering', () => {
  it.each([
    ['Fence', 3, 'Permit, Site, Runoff, Fence, Source, BMP, Depth, Cleanout'],
    ['Fence', 0, 'Fence, Permit, Site, Runoff, Source, BMP, Depth, Cleanout'],
    ['Permit', 5, 'Site, Fence, Runoff, Source, BMP, Permit, Depth, Cleanout'],
    ['BMP', 0, 'Permit, BMP, Depth, Cleanout, Site, Fence, Runoff, Source'],
  ])('moves %s to index %i', (title, index, expectedTitles) => {
    expect(listTitles(moveRow(CONTENT, getRow(CONTENT, title), index))).toBe(expectedTitles);
  });

  it.each([
    ['Permit', -1],
    ['Cleanout', 1],
    ['Site', -1],
  ])('does not shift %s past the end', (title, offset) => {
    expect(shiftRow(CONTENT, getRow(CONTENT, title), offset)).toBe(CONTENT);
  });
});

describe('duplicating and removing', () => {
  it('puts a copy with a new key after its item', () => {
    const { items } = duplicateRow(CONTENT, getRow(CONTENT, 'Fence'), () => 'new');

    expect(items[2]).toEqual({ ...items[1], key: 'new', text: 'Fence (copy)' });
  });

  it('points a condition in a copied section at the copied item', () => {
    const [depth, cleanout] = duplicateRow(CONTENT, getRow(CONTENT, 'BMP'), randomUUID).items.slice(
      6,
    );

    expect(depth.key).not.toBe('depth');
    expect(cleanout.condition).toEqual({ itemKey: depth.key, equals: 'fail' });
  });

  it('removes a section with its items', () => {
    expect(listTitles(removeRow(CONTENT, getRow(CONTENT, 'Site')))).toBe(
      'Permit, BMP, Depth, Cleanout',
    );
  });

  it('has no unsaved work after an edit is undone', () => {
    const content = removeRow(CONTENT, getRow(CONTENT, 'Site'));
    const editedState = reduceEditorState(createEditorState(CONTENT, null, null), {
      type: 'edit',
      content,
    });

    expect(hasUnsavedWork(editedState)).toBe(true);
    expect(hasUnsavedWork(reduceEditorState(editedState, { type: 'undo' }))).toBe(false);
  });
});

describe('the item form', () => {
  const [clear, muddy] = createRowForm(getRow(CONTENT, 'Runoff')).initialValues.options as object[];

  it.each(CONTENT.items)('leaves $text as it is when nothing is typed', ({ text }) => {
    expect(editRow(CONTENT, text, {})).toStrictEqual(CONTENT);
  });

  it('keeps the key and position of a reworded item', () => {
    expect(editRow(CONTENT, 'Fence', { text: 'Silt fence' }).items[1]).toMatchObject({
      key: 'fence',
      text: 'Silt fence',
    });
  });

  it('parses typed numbers, including zero', () => {
    const values = {
      text: 'pH',
      answerType: 'number',
      minimum: '-0.5',
      maximum: '9',
      daysToFix: '0',
    };

    const content = submitForm(CONTENT, createNewItemForm('ph', 'site'), values);

    expect(content.items[4]).toMatchObject({ key: 'ph', minimum: -0.5, maximum: 9, daysToFix: 0 });
  });

  it('drops the fields of the previous answer type', () => {
    const content = editRow(CONTENT, 'Depth', { answerType: 'pass_fail' });

    expect(findItem(content, 'depth')).toStrictEqual({
      key: 'depth',
      text: 'Depth',
      sectionKey: 'bmp',
      requiresPhotoOnFail: false,
    });
  });

  it('keeps a condition on an option that is renamed and moved', () => {
    const content = editRow(CONTENT, 'Runoff', {
      options: [
        { ...muddy, label: ' Turbid ' },
        { ...clear, label: 'Muddy' },
      ],
    });

    expect(findItem(content, 'source').condition).toEqual({ itemKey: 'runoff', equals: 'Turbid' });
  });

  it('refuses limits in the wrong order', () => {
    expect(() => editRow(CONTENT, 'Depth', { minimum: '4' })).toThrow(
      'This item has a lower limit above its upper limit.',
    );
  });

  it('offers only earlier items that are not text as conditions', () => {
    const sources = listConditionSources(CONTENT, {
      key: 'depth',
      sectionKey: 'bmp',
      sourceKey: null,
    });

    expect(sources.map(({ label }) => label)).toEqual(['Permit', 'Fence', 'Runoff']);
  });
});

describe('pasting', () => {
  it.each([
    '1. Inlet',
    '12) Inlet',
    '(a) Inlet',
    '3.1.\tInlet',
    '3.1\tInlet',
    '• Inlet',
    ' - Inlet',
    '☐ Inlet',
    '\r\n\r\nInlet\n',
  ])('reads %j as one item', (text) => {
    expect(parsePastedLines(text)).toEqual(['Inlet']);
  });

  it.each(['0.5 inch of rain', '50 ft buffer', 'E. coli sample'])(
    'keeps the start of %j',
    (text) => {
      expect(parsePastedLines(text)).toEqual([text]);
    },
  );

  it('appends the lines to the chosen section', () => {
    const content = submitForm(CONTENT, createPasteForm('site'), { lines: 'A\nB' });

    expect(listTitles(content)).toBe(
      'Permit, Site, Fence, Runoff, Source, A, B, BMP, Depth, Cleanout',
    );
  });

  it('refuses lines past the item limit', () => {
    expect(() => submitForm(CONTENT, createPasteForm(), { lines: 'A\n'.repeat(495) })).toThrow(
      'That makes 501 items. A checklist can have at most 500.',
    );
  });
});
