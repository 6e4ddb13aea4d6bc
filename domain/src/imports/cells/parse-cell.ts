import { isBlank } from '../../schemas';
import { formatEnumValue } from '../../text';
import type { ImportField } from '../definitions';
import type { Conventions } from '../options';
import { parseAreaCell } from './areas';
import type { CellAreaUnit } from './areas';
import { parseDateCell } from './dates';
import type { DateContext } from './dates';
import { parseNumberCell, parsePercentCell } from './numbers';
import { parseCoordinateCell, parseGeometryCell, parseJsonCell } from './positions';
import { cleanMultilineText, cleanText, quoteCell, toKeyword } from './text';
import type { Cell, CellResult } from './text';

export interface CellContext extends Conventions, DateContext {
  areaUnit: CellAreaUnit;
}

/** What people and database exports write in place of a missing number or date. */
const NULL_MARKER_PATTERN = /^(n\/?a|null|<null>|[-–—])$/i;

export function findChoice(
  { choices, choiceSynonyms }: ImportField,
  cell: Cell,
): string | undefined {
  const keyword = toKeyword(cell);
  return choices?.find((choice) => toKeyword(choice) === keyword) ?? choiceSynonyms?.get(keyword);
}

function parseChoiceCell(cell: Cell, field: ImportField): CellResult<string> {
  const value = findChoice(field, cell);
  if (value) return { value };
  return {
    error: `${quoteCell(cell)} is not one of ${field.choices?.map(formatEnumValue).join(', ')}.`,
  };
}

function isEmptyCell(cell: Cell, { kind }: ImportField): boolean {
  const isFreeText = kind === 'text' || kind === 'multiline';
  return isBlank(cell) || (!isFreeText && NULL_MARKER_PATTERN.test(cleanText(cell)));
}

export function parseCell(cell: Cell, field: ImportField, context: CellContext): CellResult {
  if (isEmptyCell(cell, field)) {
    return field.kind === 'area'
      ? { value: null, warning: 'The area is empty, so it is read as unknown.' }
      : { value: null };
  }
  switch (field.kind) {
    case 'text':
      return { value: cleanText(cell) };
    case 'multiline':
      return { value: cleanMultilineText(cell) };
    case 'number':
      return parseNumberCell(cell, context);
    case 'percent':
      return parsePercentCell(cell, context);
    case 'area':
      return parseAreaCell(cell, context.areaUnit, context);
    case 'date':
      return parseDateCell(cell, context);
    case 'choice':
      return parseChoiceCell(cell, field);
    case 'coordinate':
      return parseCoordinateCell(cell);
    case 'geometry':
      return parseGeometryCell(cell);
    case 'json':
      return parseJsonCell(cell);
  }
}
