import { formatCsv } from '../src/csv/format-csv';

const formatCell = (cell) => formatCsv(['A'], [[cell]]).slice('\uFEFFA\r\n'.length, -2);

describe('formatCsv', () => {
  it('writes a byte order mark and the header when there are no rows', () => {
    expect(formatCsv(['BMP', 'Sediment (lb/yr)'], [])).toBe('\uFEFFBMP,Sediment (lb/yr)\r\n');
  });

  it('quotes a cell with a comma, quote or line break', () => {
    expect(formatCell('Pond, "east"\nside')).toBe('"Pond, ""east""\nside"');
  });

  it.each(['=1+1', '+1', '-5', '@SUM(A1)', '=1+1\nsecond line'])('keeps %j as text', (text) => {
    expect(formatCell(text)).toBe(`"'${text}"`);
  });

  it('keeps a negative number a number', () => {
    expect(formatCell(-5.5)).toBe('-5.5');
  });

  it('writes null as an empty cell', () => {
    expect(formatCsv(['A', 'B'], [[null, 0]])).toBe('\uFEFFA,B\r\n,0\r\n');
  });
});
