import type { AreaUnit, Conventions } from '../options';
import { parseNumberCell, splitQuantity } from './numbers';
import { quoteCell, toKeyword } from './text';
import type { Cell, CellResult } from './text';

const UNITS = {
  acres: { unitsPerAcre: 1, pattern: /^(ac|acres?|acreage)$/ },
  square_feet: { unitsPerAcre: 43_560, pattern: /^(sf|ft2|(sq|square)(ft|feet|foot))$/ },
  hectares: { unitsPerAcre: 0.404_685_642_24, pattern: /^(ha|hectares?)$/ },
  square_meters: { unitsPerAcre: 4046.856_422_4, pattern: /^(m2|(sq|square)(m|meters?|metres?))$/ },
} satisfies Record<AreaUnit | 'square_meters', object>;

export type CellAreaUnit = keyof typeof UNITS;

/** A billionth of an acre is under a hundredth of a square inch. */
const CONVERTED_DECIMAL_PLACES = 9;

function findUnit(text: string): CellAreaUnit | undefined {
  const keyword = toKeyword(text);
  return (Object.keys(UNITS) as CellAreaUnit[]).find((unit) => UNITS[unit].pattern.test(keyword));
}

/** The unit that `header` states, as in "Area (sq ft)" or "drainageAcres". */
export function findHeaderUnit(header: string): CellAreaUnit | undefined {
  const words = header.split(/[^\p{L}\p{N}]+|(?<=[a-z])(?=[A-Z])/u);
  return words
    .map((word, index) => findUnit(word + (words[index + 1] ?? '')) ?? findUnit(word))
    .find(Boolean);
}

/** Returns acres. A unit in the cell takes precedence over `columnUnit`. */
export function parseAreaCell(
  cell: Cell,
  columnUnit: CellAreaUnit,
  conventions: Conventions,
): CellResult<number> {
  const quantity = splitQuantity(cell);
  const { value } = parseNumberCell(quantity.amount, conventions);
  const unit = quantity.unit ? findUnit(quantity.unit) : columnUnit;
  if (value == null || !unit) {
    return {
      error: `${quoteCell(cell)} is not a number of acres, square feet, hectares or square meters.`,
    };
  }
  if (value <= 0)
    return { value: null, warning: 'The area is zero or negative, so it is read as unknown.' };
  if (unit === 'acres') return { value };
  return { value: Number((value / UNITS[unit].unitsPerAcre).toFixed(CONVERTED_DECIMAL_PLACES)) };
}
