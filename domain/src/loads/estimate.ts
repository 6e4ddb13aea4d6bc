import Big from 'big.js';
import { memoizeByKey } from '../memoize';
import type { BaseRecord, Bmp, BmpType, BmpView, LoadingRate } from '../schemas';
import { groupDigits, normalizeText } from '../text';
import { createRounder, multiplyByRatio, toFixedPoint, toRatio } from './fixed-point';
import type { FixedPoint, Ratio } from './fixed-point';
import { combineByPollutant, mapPollutants } from './pollutants';
import type { ByPollutant, Pollutant, PollutantAmounts } from './pollutants';

export type DrainageArea = Pick<Bmp, 'drainageAcres' | 'landUse' | 'additionalLandUses'>;
export type LoadInputs = DrainageArea & Pick<Bmp, 'bmpTypeId'>;
export type BmpLoads = Pick<BmpView, Pollutant['loadField']>;

/** From 0 to 1, or `null` when unknown. */
type RemovalFractions = ByPollutant<Ratio | null>;

/** An organization's efficiencies and rates, indexed for many estimates. */
export interface LoadFactors {
  bmpTypesById: ReadonlyMap<string, BmpType>;
  /** Keyed by `normalizeText(landUse)`. */
  ratesByLandUse: ReadonlyMap<string, RateValues>;
  /** The same rates in lb/ac/yr, converted once. */
  exactRatesByLandUse: ReadonlyMap<string, PollutantAmounts>;
  removalFractionsByTypeId: ReadonlyMap<string, RemovalFractions>;
}

/** An amount is `null` when one of its inputs is unknown. */
export interface ExactLoads {
  /** What the drainage area generates. */
  generatedLb: PollutantAmounts;
  removalFraction: RemovalFractions;
  /** What the BMP removes on its own. */
  loadLb: PollutantAmounts;
}

type RateValues = Omit<LoadingRate, keyof BaseRecord>;

const UNKNOWN_AMOUNTS: ByPollutant<null> = mapPollutants(() => null);

const getLandUseKey = memoizeByKey(normalizeText);

function parseRates(rate: RateValues): PollutantAmounts {
  return mapPollutants(({ rateField }) =>
    rate[rateField] == null ? null : toFixedPoint(rate[rateField]),
  );
}

function parseRemovalFractions(bmpType: BmpType): RemovalFractions {
  return mapPollutants(({ removalField }) =>
    bmpType[removalField] == null ? null : toRatio(new Big(bmpType[removalField]).times('0.01')),
  );
}

export function createLoadFactors(
  bmpTypes: readonly BmpType[],
  loadingRates: readonly RateValues[],
): LoadFactors {
  return {
    bmpTypesById: new Map(bmpTypes.map((bmpType) => [bmpType.id, bmpType])),
    ratesByLandUse: new Map(loadingRates.map((rate) => [normalizeText(rate.landUse), rate])),
    exactRatesByLandUse: new Map(
      loadingRates.map((rate) => [normalizeText(rate.landUse), parseRates(rate)]),
    ),
    removalFractionsByTypeId: new Map(
      bmpTypes.map((bmpType) => [bmpType.id, parseRemovalFractions(bmpType)]),
    ),
  };
}

export function sumAdditionalAcres(area: Pick<DrainageArea, 'additionalLandUses'>): Big {
  return area.additionalLandUses.reduce((sum, part) => sum.plus(part.acres), new Big(0));
}

/** The acres of each land use, the main one first. Empty when the drainage area is unknown. */
export function splitDrainageArea(
  area: DrainageArea,
): readonly { landUse: string | null; acres: Big | number }[] {
  const { drainageAcres, landUse, additionalLandUses } = area;
  if (drainageAcres === null) return [];
  if (additionalLandUses.length === 0) return [{ landUse, acres: drainageAcres }];
  const remainingAcres = new Big(drainageAcres).minus(sumAdditionalAcres(area));
  return remainingAcres.gt(0)
    ? [{ landUse, acres: remainingAcres }, ...additionalLandUses]
    : additionalLandUses;
}

function multiplyAmount(amount: FixedPoint | null, ratio: Ratio | null): FixedPoint | null {
  return amount === null || ratio === null ? null : multiplyByRatio(amount, ratio);
}

function addAmounts(first: FixedPoint | null, second: FixedPoint | null): FixedPoint | null {
  return first === null || second === null ? null : first + second;
}

function calculatePartLb(
  landUse: string | null,
  acres: Big | number,
  factors: LoadFactors,
): PollutantAmounts {
  const rates = factors.exactRatesByLandUse.get(getLandUseKey(landUse ?? '')) ?? UNKNOWN_AMOUNTS;
  const exactAcres = toRatio(acres);
  return {
    sediment: multiplyAmount(rates.sediment, exactAcres),
    nitrogen: multiplyAmount(rates.nitrogen, exactAcres),
    phosphorus: multiplyAmount(rates.phosphorus, exactAcres),
  };
}

function calculateGeneratedLb(area: DrainageArea, factors: LoadFactors): PollutantAmounts {
  let totalLb: PollutantAmounts | undefined;
  for (const { landUse, acres } of splitDrainageArea(area)) {
    const partLb = calculatePartLb(landUse, acres, factors);
    totalLb = totalLb ? combineByPollutant(totalLb, partLb, addAmounts) : partLb;
  }
  return totalLb ?? UNKNOWN_AMOUNTS;
}

export function calculateExactLoads(bmp: LoadInputs, factors: LoadFactors): ExactLoads {
  const generatedLb = calculateGeneratedLb(bmp, factors);
  const removalFraction = factors.removalFractionsByTypeId.get(bmp.bmpTypeId) ?? UNKNOWN_AMOUNTS;
  const loadLb = combineByPollutant(generatedLb, removalFraction, multiplyAmount);
  return { generatedLb, removalFraction, loadLb };
}

/** Rounds half up to 0.1 lb/yr. */
export const roundLoadLb = createRounder(1);

/** The difference of two totals as they are displayed, so that the displayed figures add up. */
export function subtractRoundedLoads(totalLb: FixedPoint, earlierLb: FixedPoint): FixedPoint {
  return toFixedPoint(roundLoadLb(totalLb)) - toFixedPoint(roundLoadLb(earlierLb));
}

export function estimateLoads(bmp: LoadInputs, factors: LoadFactors): BmpLoads {
  const { sediment, nitrogen, phosphorus } = calculateExactLoads(bmp, factors).loadLb;
  return {
    loadSedimentLb: roundLoadLb(sediment),
    loadNLb: roundLoadLb(nitrogen),
    loadPLb: roundLoadLb(phosphorus),
  };
}

/** Formats a load as "1,360.0", or an unknown load as "—". */
export function formatLoad(loadLb: number | null): string {
  return loadLb === null ? '—' : groupDigits(new Big(loadLb).toFixed(1, Big.roundHalfUp));
}

/** Formats an input, such as acres or a rate, with all its digits: "2,953.49", or "—" when unknown. */
export function formatQuantity(quantity: Big | number | null): string {
  return quantity === null ? '—' : groupDigits(new Big(quantity).toFixed());
}
