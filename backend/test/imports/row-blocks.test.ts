import { compressRows, createRowSource } from '../../src/imports/readers/row-blocks';

describe('createRowSource', () => {
  it('gives the rows of several blocks at each reading', async () => {
    const rows = Array.from({ length: 5000 }, (_, index) => ({
      rowNumber: 2 * index + 1,
      cells: [`Peña’s "pond"\n${index}`, index / 7, ''],
    }));
    const blocks = [...compressRows(rows)];

    const source = await createRowSource(blocks);

    expect(blocks.length).toBeGreaterThan(1);
    expect(source.rowNumbers).toEqual(rows.map(({ rowNumber }) => rowNumber));
    expect([...source.readRows()]).toEqual(rows);
    expect([...source.readRows()]).toEqual(rows);
  });
});
