/** The form in which permit numbers, names and land uses are compared. */
export function normalizeText(text: string): string {
  // `toLowerCase` alone gives these two letters forms that PostgreSQL's unique indexes do not.
  return text.trim().replaceAll('İ', 'i').toLowerCase().replaceAll('ς', 'σ');
}

/** Orders by code unit, which suits ISO dates and normalized text and is faster than a collation. */
export function compareTexts(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}

/** Groups thousands without `Intl`, which is slow on Hermes. `decimalText` has no exponent. */
export function groupDigits(decimalText: string): string {
  return decimalText.replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** `formatCount(2, 'held bond')` returns "2 held bonds". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${groupDigits(String(count))} ${count === 1 ? singular : plural}`;
}

/** Joins names as "A, B and C", and counts those past `maxNameCount`. */
export function formatList(names: readonly string[], maxNameCount = 10): string {
  const parts = names.slice(0, maxNameCount);
  if (names.length > maxNameCount)
    parts.push(formatCount(names.length - maxNameCount, 'more', 'more'));
  const lastPart = parts.pop() ?? '';
  return parts.length > 0 ? `${parts.join(', ')} and ${lastPart}` : lastPart;
}

/** Joins the present parts of a subtitle. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Formats a decimal string such as "1250.00" as "$1,250.00". */
export function formatAmount(amount: string): string {
  return `$${groupDigits(amount)}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

const IRREGULAR_ENUM_LABELS = new Map([
  ['na', 'N/A'],
  ['non_compliant', 'Non-compliant'],
  ['post_construction', 'Post-construction'],
  ['follow_up', 'Follow-up'],
  ['admin', 'Administrator'],
  ['reviewer', 'Plan reviewer'],
]);

/** The label of any enum value: `active_construction` becomes "Active construction". */
export function formatEnumValue(value: string): string {
  return IRREGULAR_ENUM_LABELS.get(value) ?? capitalizeText(value.replaceAll('_', ' '));
}

export function createEnumOptions<Value extends string>(
  values: readonly Value[],
): { value: Value; label: string }[] {
  return values.map((value) => ({ value, label: formatEnumValue(value) }));
}

const IRREGULAR_FIELD_LABELS = new Map([
  ['permitNo', 'permit number'],
  ['removalSedimentPct', 'sediment removal'],
  ['removalNPct', 'nitrogen removal'],
  ['removalPPct', 'phosphorus removal'],
  ['sedimentLbAcYr', 'sediment rate'],
  ['nLbAcYr', 'nitrogen rate'],
  ['pLbAcYr', 'phosphorus rate'],
  ['responses', 'answer'],
]);

/** The lower-case label of a record field: `downstreamBmpId` becomes "downstream BMP". */
export function formatFieldName(field: string): string {
  return (
    IRREGULAR_FIELD_LABELS.get(field) ??
    field
      .replace(/Id(s?)$/, '$1')
      .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
      .replace('bmp', 'BMP')
  );
}

/** Shortens a long description to one line that can name its record. */
export function truncateText(text: string, maxLength = 60): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.length > maxLength
    ? `${characters.slice(0, maxLength - 1).join('')}…`
    : characters.join('');
}
