import fc from 'fast-check';
import Papa from 'papaparse';
import { parseCsvRows } from '../../src/imports/readers/csv-rows';

const parseCells = (text) => Array.from(parseCsvRows(text, ','), ({ cells }) => cells);

describe('parseCsvRows', () => {
  it('gives the cells of the whole text, wherever a chunk ends', () => {
    const ending = fc.string({
      unit: fc.constantFrom('a', ',', '"', '\n', ' '),
      minLength: 12,
      maxLength: 30,
    });
    fc.assert(
      fc.property(ending, (characters) => {
        // The first chunk ends after ten of `characters`.
        const text = `${'x'.repeat(199_989)}\n${characters}`;

        expect(parseCells(text).slice(1)).toEqual(Papa.parse(characters, { delimiter: ',' }).data);
      }),
      { numRuns: 2000 },
    );
  });

  it('gives the same rows for CRLF as for LF', () => {
    const parseRows = (text) => [...parseCsvRows(text, ',')];
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom('a', ',', '"', '\n', ' ') }), (text) => {
        expect(parseRows(text.replaceAll('\n', '\r\n'))).toEqual(parseRows(text));
      }),
      { numRuns: 2000 },
    );
  });

  it('reads CRLF in quoted and last cells, wherever a chunk ends', () => {
    const ending = 'a,"b\r\nc"\r\nd,e\r\nf,""\r\ng,h';
    for (let cutIndex = 0; cutIndex < ending.length; cutIndex++) {
      const text = `${'x'.repeat(199_998 - cutIndex)}\r\n${ending}`;

      expect([...parseCsvRows(text, ',')].slice(1)).toEqual([
        { rowNumber: 2, cells: ['a', 'b\nc'] },
        { rowNumber: 3, cells: ['d', 'e'] },
        { rowNumber: 4, cells: ['f', ''] },
        { rowNumber: 5, cells: ['g', 'h'] },
      ]);
    }
  });

  it('keeps a cell that spans several chunks', () => {
    const notes = 'Clear, "dry"\n'.repeat(100_000);
    const rows = [
      ['A', notes],
      ['B', ''],
    ];

    expect(parseCells(Papa.unparse(rows, { newline: '\n' }))).toEqual(rows);
  });
});
