import fc from 'fast-check';

const EDGE_CASE_TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '😀',
    '%',
    '\\',
    "'",
    '"',
    ',',
    '{}',
    'null',
    'x'.repeat(3000),
  ],
  ...[
    '__proto__',
    'constructor',
    'toString',
    '-',
    '-1',
    '0',
    '1.5',
    '1e999',
    '99999999999999999999',
  ],
  ...['0000-01-01', '1800-01-01', '2026-02-30', '2199-12-31', '1900-01-01T00:00:00+23:59'],
  '00000000-0000-0000-0000-000000000000',
];

const EDGE_CASE_VALUES = [
  ...[null, true, 0, -1, 1.5, 5e-324, 2 ** 31, 1e308, [], [null], [[]], {}],
  { toString: 1 },
  { length: 1e9 },
  { type: 'Polygon', coordinates: [[]] },
  { type: 'MultiPolygon', coordinates: [] },
];

export const malformedText = fc.oneof(
  { weight: 4, arbitrary: fc.noBias(fc.constantFrom(...EDGE_CASE_TEXTS)) },
  fc.string({ unit: 'binary' }),
);

export const malformedValue = fc.oneof(
  { weight: 3, arbitrary: malformedText },
  { weight: 2, arbitrary: fc.noBias(fc.constantFrom(...EDGE_CASE_VALUES)) },
  fc.jsonValue({ maxDepth: 2 }),
);

/** `value` with one of its parts, at any depth, replaced by a malformed one. */
export function corruptJson(value) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (keys.length === 0) return malformedValue;
  const arbitrary = fc
    .noBias(fc.constantFrom(...keys))
    .chain((key) =>
      corruptJson(value[key]).map((part) =>
        Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: part }),
      ),
    );
  return fc.oneof({ weight: 9, arbitrary }, malformedValue);
}

/** `content` with a range of its bytes replaced by random ones. */
export function corruptBytes(content) {
  const bytes = Buffer.from(content);
  return fc
    .tuple(
      fc.noBias(fc.nat(bytes.length)),
      fc.constantFrom(0, 1, 4, bytes.length),
      fc.uint8Array({ maxLength: 4 }),
    )
    .map(([index, removedCount, inserted]) =>
      Buffer.concat([bytes.subarray(0, index), inserted, bytes.subarray(index + removedCount)]),
    );
}
