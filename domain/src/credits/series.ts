/**
 * Most BMPs are in no series, and their credit is their load. Calculating those one at a time, and
 * keeping a network of the others only, bounds the memory that a large inventory needs.
 */
import Big from 'big.js';
import { calculateLoadLb } from '../loads/estimate';
import type { LoadFactors, LoadInputs } from '../loads/estimate';
import { mapPollutants } from './amounts';
import type { PollutantAmounts } from './amounts';
import { createDrainageNetwork } from './network';
import type { DrainageNetwork, RoutingInputs } from './network';

export type LoadCalculator = (bmp: LoadInputs) => PollutantAmounts;

export interface CreditModel<Inputs extends RoutingInputs> {
  /** The BMPs that drain into another one, or that another one drains into. */
  seriesNetwork: DrainageNetwork<Inputs>;
  standaloneBmps: Inputs[];
  calculateLoads: LoadCalculator;
}

/** Loads are proportional to area, so those of one acre are kept for each type and land use. */
export function createLoadCalculator(factors: LoadFactors): LoadCalculator {
  const calculateLoads: LoadCalculator = (bmp) =>
    mapPollutants((pollutant) => calculateLoadLb(bmp, pollutant, factors));
  const loadsPerAcre = new Map<string, PollutantAmounts>();
  return (bmp) => {
    if (bmp.drainageAcres === null || bmp.additionalLandUses.length > 0) return calculateLoads(bmp);
    const cacheKey = `${bmp.bmpTypeId} ${bmp.landUse ?? ''}`;
    let acreLb = loadsPerAcre.get(cacheKey);
    if (!acreLb) {
      acreLb = calculateLoads({ ...bmp, drainageAcres: 1 });
      loadsPerAcre.set(cacheKey, acreLb);
    }
    const acres = new Big(bmp.drainageAcres);
    return mapPollutants(({ key }) => acreLb[key]?.times(acres) ?? null);
  };
}

export function createCreditModel<Inputs extends RoutingInputs>(
  bmps: readonly Inputs[],
  factors: LoadFactors,
): CreditModel<Inputs> {
  const downstreamIds = new Set(bmps.map((bmp) => bmp.downstreamBmpId));
  const isInSeries = (bmp: Inputs): boolean =>
    bmp.downstreamBmpId !== null || downstreamIds.has(bmp.id);
  return {
    seriesNetwork: createDrainageNetwork(bmps.filter(isInSeries), factors),
    standaloneBmps: bmps.filter((bmp) => !isInSeries(bmp)),
    calculateLoads: createLoadCalculator(factors),
  };
}
