import { normalizeText } from '@siltline/domain/text';
import { sql } from './sql';
import type { Sql } from './sql';

const FIRST_NON_ASCII_CODE_POINT = 0x80;
/** Unicode has no letter case beyond its second plane. */
const LAST_CASED_CODE_POINT = 0x1ffff;

function listCaseVariants(): { variant: string; letter: string }[] {
  const variants: string[] = [];
  for (let code = FIRST_NON_ASCII_CODE_POINT; code <= LAST_CASED_CODE_POINT; code += 1) {
    const character = String.fromCodePoint(code);
    if (/\p{Cased}/u.test(character) && normalizeText(character) !== character)
      variants.push(character);
  }
  return variants.map((variant) => ({ variant, letter: normalizeText(variant) }));
}

/** Each character outside ASCII that `normalizeText` changes, with the letter that it becomes. */
const CASE_VARIANTS = listCaseVariants();

/**
 * Lowercases `expression` as `normalizeText` does, as far as a comparison with `normalizedText`
 * can tell. PostgreSQL's own `lower` follows the database's locale, which may know only ASCII.
 */
export function buildLowercaseSql(expression: Sql, normalizedText: string): Sql {
  return CASE_VARIANTS.filter(({ letter }) => normalizedText.includes(letter)).reduce(
    (text, { variant, letter }) => sql`replace(${text}, ${variant}, ${letter})`,
    sql`lower((${expression}) COLLATE "C")`,
  );
}

/** Matches each row whose `column` equals `text` after `normalizeText`. */
export function buildCaseInsensitiveMatch(column: Sql, text: string): Sql {
  const normalizedText = normalizeText(text);
  const scanMatch = sql`${buildLowercaseSql(column, normalizedText)} = ${normalizedText}`;
  if (/\P{ASCII}/u.test(normalizedText)) return scanMatch;

  const indexedMatch = sql`lower(${column}) = ${normalizedText}`;
  if (!/[ik]/.test(normalizedText)) return indexedMatch;
  // Locales differ on I, İ and the kelvin sign. Where they agree with `normalizeText`, PostgreSQL
  // drops the scan when it plans the statement.
  return sql`(${indexedMatch} OR (lower('Iİ\u212A') <> 'iik' AND ${scanMatch}))`;
}
