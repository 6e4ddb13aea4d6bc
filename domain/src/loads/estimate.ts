import Big from 'big.js';
import type { BaseRecord, Bmp, BmpType, BmpView, LoadingRate } from '../schemas';
import { groupDigits, normalizeText } from '../text';
import { POLLUTANTS } from './pollutants';
import type { Pollutant } from './pollutants';

export type DrainageArea = Pick<Bmp, 'drainageAcres' | 'landUse' | 'additionalLandUses'>;
export type LoadInputs = DrainageArea & Pick<Bmp, 'bmpTypeId'>;
export type BmpLoads = Pick<BmpView, Pollutant['loadField']>;

/** An organization's efficiencies and rates, indexed for many estimates. */
export interface LoadFactors {
  bmpTypesById: ReadonlyMap<string, BmpType>;
  /** Keyed by `normalizeText(landUse)`. */
  ratesByLandUse: ReadonlyMap<string, RateValues>;
  /** The same rates as decimals, parsed once. */
  exactRatesByLandUse: ReadonlyMap<string, ExactRates>;
}

type RateValues = Omit<LoadingRate, keyof BaseRecord>;
type ExactRates = Record<Pollutant['rateField'], Big | null>;

function parseRates({ sedimentLbAcYr, nLbAcYr, pLbAcYr }: RateValues): ExactRates {
  const parseRate = (rate: number | null): Big | null => (rate == null ? null : new Big(rate));
  return {
    sedimentLbAcYr: parseRate(sedimentLbAcYr),
    nLbAcYr: parseRate(nLbAcYr),
    pLbAcYr: parseRate(pLbAcYr),
  };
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
  };
}

export function sumAdditionalAcres(area: Pick<DrainageArea, 'additionalLandUses'>): Big {
  return area.additionalLandUses.reduce((sum, part) => sum.plus(part.acres), new Big(0));
}

/** The acres of each land use, the main one first. Empty when the drainage area is unknown. */
export function splitDrainageArea(area: DrainageArea): { landUse: string | null; acres: Big }[] {
  if (area.drainageAcres === null) return [];
  const totalAcres = new Big(area.drainageAcres);
  if (area.additionalLandUses.length === 0) return [{ landUse: area.landUse, acres: totalAcres }];
  const remainingAcres = totalAcres.minus(sumAdditionalAcres(area));
  const parts = area.additionalLandUses.map(({ landUse, acres }) => ({
    landUse,
    acres: new Big(acres),
  }));
  return remainingAcres.gt(0)
    ? [{ landUse: area.landUse, acres: remainingAcres }, ...parts]
    : parts;
}

/** The exact lb/yr that the drainage area generates, or `null` when an input is unknown. */
export function calculateGeneratedLb(
  area: DrainageArea,
  pollutant: Pollutant,
  factors: LoadFactors,
): Big | null {
  let generatedLb: Big | null = null;
  for (const { landUse, acres } of splitDrainageArea(area)) {
    const rate = factors.exactRatesByLandUse.get(normalizeText(landUse ?? ''))?.[
      pollutant.rateField
    ];
    if (rate == null) return null;
    const partLb = acres.times(rate);
    generatedLb = generatedLb ? partLb.plus(generatedLb) : partLb;
  }
  return generatedLb;
}

/** The exact lb/yr that the BMP removes on its own, or `null` when an input is unknown. */
export function calculateLoadLb(
  bmp: LoadInputs,
  pollutant: Pollutant,
  factors: LoadFactors,
): Big | null {
  const removalPercent = factors.bmpTypesById.get(bmp.bmpTypeId)?.[pollutant.removalField];
  if (removalPercent == null) return null;
  return calculateGeneratedLb(bmp, pollutant, factors)?.times(removalPercent).times(0.01) ?? null;
}

/** Rounds half up to 0.1 lb/yr. */
export function roundExactLoad(loadLb: Big): Big {
  return loadLb.round(1, Big.roundHalfUp);
}

export function roundLoadLb(loadLb: Big | null): number | null {
  return loadLb && roundExactLoad(loadLb).toNumber();
}

export function estimateLoads(bmp: LoadInputs, factors: LoadFactors): BmpLoads {
  const [sediment, nitrogen, phosphorus] = POLLUTANTS;
  return {
    loadSedimentLb: roundLoadLb(calculateLoadLb(bmp, sediment, factors)),
    loadNLb: roundLoadLb(calculateLoadLb(bmp, nitrogen, factors)),
    loadPLb: roundLoadLb(calculateLoadLb(bmp, phosphorus, factors)),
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
