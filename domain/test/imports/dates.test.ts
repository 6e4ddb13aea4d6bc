import { importColumn } from './harness';

describe('imported dates', () => {
  it.each([
    '2014-01-01',
    '1/1/2014',
    '1/1/14',
    '1/1/2014 12:00:00 AM',
    '2014/01/01 00:00:00',
    '2014/01/01 00:00:00+00',
    '2014-01-01T00:00:00.000Z',
    '2014-01-01T00:00:00-05:00',
    '20140101',
    '1-Jan-14',
    'January 1, 2014',
    '41640',
    41640.75,
    '1388534400000',
    1388534400000,
    '2014',
    2014,
  ])('reads %j as January 1, 2014 west of Greenwich', async (cell) => {
    expect((await importColumn('installDate', [cell])).values).toEqual(['2014-01-01']);
  });

  it("takes the organization's day for an instant that is not midnight", async () => {
    const { values } = await importColumn('installDate', ['2014-01-02T03:30:00Z', 1388633400000]);

    expect(values).toEqual(['2014-01-01', '2014-01-01']);
  });

  it('puts a two-digit year at most ten years ahead', async () => {
    expect((await importColumn('installDate', ['5/1/65', '5/1/30'])).values).toEqual([
      '1965-05-01',
      '2030-05-01',
    ]);
  });

  it.each([
    [['3/4/2024'], {}, '2024-03-04', 'month_first'],
    [['3/4/2024', '25/4/2024'], {}, '2024-04-03', 'day_first'],
    [['03.04.2024'], {}, '2024-04-03', 'day_first'],
    [['3/4/2024'], { dateOrder: 'day_first' }, '2024-04-03', 'day_first'],
    [['2024-03-04'], {}, '2024-03-04', undefined],
  ])('reads the first of %j with %j as %s', async (cells, options, expectedDate, expectedOrder) => {
    const { values, conventions } = await importColumn('installDate', cells, options);

    expect(values[0]).toBe(expectedDate);
    expect(conventions.dateOrder).toBe(expectedOrder);
  });

  it('rejects a date that contradicts the order of the others', async () => {
    const { rowErrors } = await importColumn('installDate', [
      '1/20/2024',
      '1/21/2024',
      '22/1/2024',
    ]);

    expect(rowErrors).toEqual([
      { rowNumber: 4, field: 'installDate', message: expect.stringContaining('month/day/year') },
    ]);
  });

  it.each([
    '2023-02-29',
    '2/30/2024',
    '2024-02-30T10:00:00Z',
    'spring',
    '0',
    '1388534400',
    '0001-01-01',
  ])('rejects %j', async (cell) => {
    expect((await importColumn('installDate', [cell])).rowErrors).toMatchObject([
      { field: 'installDate' },
    ]);
  });
});
