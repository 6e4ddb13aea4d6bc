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
export type RemovalFractions = ByPollutant<Ratio | null>;

/** An organization's efficiencies and rates, indexed for many estimates. */
export interface LoadFactors {
  bmpTypesById: ReadonlyMap<string, BmpType>;
  /** Keyed by `normalizeText(landUse)`. */
  ratesByLandUse: ReadonlyMap<string, RateValues>;
  /** The same rates, converted once. */
  getGeneratedRates: RateLookup;
  getRemoval: (bmpTypeId: string) => Removal;
}

/** Returns lb/ac/yr. */
type RateLookup = (landUse: string | null) => PollutantAmounts;

interface Removal {
  fractions: RemovalFractions;
  /** What a BMP of the type removes from each acre. */
  getRemovedRates: RateLookup;
}

type RateValues = Omit<LoadingRate, keyof BaseRecord>;

const UNKNOWN_AMOUNTS: ByPollutant<null> = mapPollutants(() => null);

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
  const bmpTypesById = new Map(bmpTypes.map((bmpType) => [bmpType.id, bmpType]));
  const ratesByLandUse = new Map(loadingRates.map((rate) => [normalizeText(rate.landUse), rate]));
  const getGeneratedRates: RateLookup = memoizeByKey((landUse) => {
    const rate = ratesByLandUse.get(normalizeText(landUse ?? ''));
    return rate ? parseRates(rate) : UNKNOWN_AMOUNTS;
  });
  const getRemoval = memoizeByKey((bmpTypeId: string): Removal => {
    const bmpType = bmpTypesById.get(bmpTypeId);
    const fractions = bmpType ? parseRemovalFractions(bmpType) : UNKNOWN_AMOUNTS;
    const getRemovedRates: RateLookup = memoizeByKey((landUse) =>
      combineByPollutant(getGeneratedRates(landUse), fractions, multiplyAmount),
    );
    return { fractions, getRemovedRates };
  });
  return { bmpTypesById, ratesByLandUse, getGeneratedRates, getRemoval };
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

function multiplyRates(rates: PollutantAmounts, acres: Ratio): PollutantAmounts {
  return {
    sediment: multiplyAmount(rates.sediment, acres),
    nitrogen: multiplyAmount(rates.nitrogen, acres),
    phosphorus: multiplyAmount(rates.phosphorus, acres),
  };
}

/** An amount is `null` when one of its inputs is unknown. */
function applyRates(area: DrainageArea, getRates: RateLookup): PollutantAmounts {
  let totalLb: PollutantAmounts | undefined;
  for (const { landUse, acres } of splitDrainageArea(area)) {
    const partLb = multiplyRates(getRates(landUse), toRatio(acres));
    totalLb = totalLb ? combineByPollutant(totalLb, partLb, addAmounts) : partLb;
  }
  return totalLb ?? UNKNOWN_AMOUNTS;
}

/** What the drainage area generates. */
export function calculateGeneratedLb(area: DrainageArea, factors: LoadFactors): PollutantAmounts {
  return applyRates(area, factors.getGeneratedRates);
}

/** What the BMP removes on its own. */
export function calculateLoadLb(bmp: LoadInputs, factors: LoadFactors): PollutantAmounts {
  return applyRates(bmp, factors.getRemoval(bmp.bmpTypeId).getRemovedRates);
}

/** Rounds half up to 0.1 lb/yr. */
export const roundLoadLb = createRounder(1);

/** The difference of two totals as they are displayed, so that the displayed figures add up. */
export function subtractRoundedLoads(totalLb: FixedPoint, earlierLb: FixedPoint): FixedPoint {
  return toFixedPoint(roundLoadLb(totalLb)) - toFixedPoint(roundLoadLb(earlierLb));
}

export function estimateLoads(bmp: LoadInputs, factors: LoadFactors): BmpLoads {
  const { sediment, nitrogen, phosphorus } = calculateLoadLb(bmp, factors);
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
