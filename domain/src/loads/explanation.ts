import Big from 'big.js';
import { formatList, normalizeText } from '../text';
import { calculateLoadLb, formatQuantity, roundLoadLb, splitDrainageArea } from './estimate';
import type { LoadFactors, LoadInputs } from './estimate';
import { POLLUTANTS } from './pollutants';
import type { Pollutant } from './pollutants';

/** An area converted from square feet has more digits than a reader can use. */
const DISPLAY_SIGNIFICANT_DIGITS = 5;
/** Enough for a reader's calculator to reproduce the load. */
const FORMULA_SIGNIFICANT_DIGITS = 7;

export interface LoadLine {
  label: Pollutant['label'];
  loadLb: number | null;
  /** Such as "2 ac × 800 lb/ac/yr × 85%". `null` when the load is unknown. */
  formula: string | null;
}

export interface LoadExplanation {
  lines: LoadLine[];
  missingInputs: string[];
}

export function formatDrainageAcres(
  acres: Big | number | null,
  significantDigits = DISPLAY_SIGNIFICANT_DIGITS,
): string | null {
  return acres === null ? null : `${formatQuantity(new Big(acres).prec(significantDigits))} ac`;
}

function describeFormula(bmp: LoadInputs, pollutant: Pollutant, factors: LoadFactors): string {
  const terms = splitDrainageArea(bmp).map(({ landUse, acres }) => {
    const rate = factors.ratesByLandUse.get(normalizeText(landUse ?? ''))?.[pollutant.rateField];
    return `${formatDrainageAcres(acres, FORMULA_SIGNIFICANT_DIGITS)} × ${formatQuantity(rate ?? null)} lb/ac/yr`;
  });
  const sum = terms.join(' + ');
  const removalPercent = factors.bmpTypesById.get(bmp.bmpTypeId)?.[pollutant.removalField];
  return `${terms.length > 1 ? `(${sum})` : sum} × ${formatQuantity(removalPercent ?? null)}%`;
}

function formatPollutantNames(isIncluded: (pollutant: Pollutant) => boolean): string {
  return formatList(POLLUTANTS.filter(isIncluded).map(({ key }) => key));
}

function describeMissingRates(landUse: string | null, factors: LoadFactors): string[] {
  if (landUse === null) return ['The land use is missing.'];
  const rate = factors.ratesByLandUse.get(normalizeText(landUse));
  if (!rate) return [`The land use "${landUse}" has no loading rates.`];
  const names = formatPollutantNames(({ rateField }) => rate[rateField] === null);
  return names ? [`The land use "${rate.landUse}" has no loading rate for ${names}.`] : [];
}

function describeMissingEfficiencies(bmpTypeId: string, factors: LoadFactors): string[] {
  const bmpType = factors.bmpTypesById.get(bmpTypeId);
  if (!bmpType) return ['The BMP type is missing.'];
  const names = formatPollutantNames(({ removalField }) => bmpType[removalField] === null);
  return names ? [`The type "${bmpType.name}" has no removal efficiency for ${names}.`] : [];
}

/** One sentence for each input that leaves a load unknown. */
export function listMissingLoadInputs(bmp: LoadInputs, factors: LoadFactors): string[] {
  const isAreaMissing = bmp.drainageAcres === null;
  const parts = isAreaMissing ? [bmp] : splitDrainageArea(bmp);
  return [
    ...describeMissingEfficiencies(bmp.bmpTypeId, factors),
    ...(isAreaMissing ? ['The drainage area is missing.'] : []),
    ...new Set(parts.flatMap(({ landUse }) => describeMissingRates(landUse, factors))),
  ];
}

export function explainLoads(bmp: LoadInputs, factors: LoadFactors): LoadExplanation {
  const exactLoads = calculateLoadLb(bmp, factors);
  const lines = POLLUTANTS.map((pollutant): LoadLine => {
    const loadLb = exactLoads[pollutant.key];
    return {
      label: pollutant.label,
      loadLb: roundLoadLb(loadLb),
      formula: loadLb === null ? null : describeFormula(bmp, pollutant, factors),
    };
  });
  return { lines, missingInputs: listMissingLoadInputs(bmp, factors) };
}
