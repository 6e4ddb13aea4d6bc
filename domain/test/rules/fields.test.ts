import {
  acresSchema,
  allowBlank,
  amountSchema,
  createOptionalTextSchema,
  optionalDateSchema,
} from '../../src/schemas';

describe('amounts', () => {
  it.each([
    ['$1,250.00', '1250.00'],
    [' 1250.5 ', '1250.50'],
    [1250, '1250.00'],
    ['0', '0.00'],
    ['999999999999.99', '999999999999.99'],
  ])('reads %p as %p', (input, expected) => {
    expect(amountSchema.parse(input)).toBe(expected);
  });

  it.each(['-1', '-$5', '1.005', '12,50', 'ten', '', null])('rejects %p', (input) => {
    expect(amountSchema.safeParse(input).success).toBe(false);
  });
});

describe('acres', () => {
  it.each([
    [' 3.2 ', 3.2],
    ['.5', 0.5],
    ['100,000', 100_000],
    ['', null],
    [undefined, null],
  ])('reads %p as %p', (input, expected) => {
    expect(allowBlank(acresSchema).parse(input)).toBe(expected);
  });

  it.each([0, -1, 100_000.1])('rejects %p with the limits', (input) => {
    expect(acresSchema.safeParse(input).error.issues[0].message).toBe(
      'Acres must be greater than 0 and at most 100,000.',
    );
  });

  it.each(['3,2', '0,125', '1e3', '3 acres'])('does not guess what %p means', (input) => {
    expect(acresSchema.safeParse(input).error.issues[0].message).toBe(
      'Enter a number, such as 3.2.',
    );
  });
});

describe('dates', () => {
  it.each(['2026-02-30', '03/05/2026', '0026-03-05'])('rejects %p', (input) => {
    expect(optionalDateSchema.safeParse(input).success).toBe(false);
  });
});

describe('text', () => {
  it('keeps accents and emoji', () => {
    expect(createOptionalTextSchema().parse('Peña 🌧')).toBe('Peña 🌧');
  });

  it.each(['a\0b', 'a\ud83c'])('rejects %j, which PostgreSQL cannot store', (input) => {
    expect(createOptionalTextSchema().safeParse(input).success).toBe(false);
  });
});
