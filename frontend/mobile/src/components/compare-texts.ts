/** Orders by code unit, which suits ISO dates and normalized text and is faster than a collation. */
export function compareTexts(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}
