/**
 * Most BMPs are in no series, and their credit is their load. Calculating those one at a time, and
 * keeping a network of the others only, bounds the memory that a large inventory needs.
 */
import { calculateExactLoads } from '../loads';
import type { LoadFactors, LoadInputs } from '../loads';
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
    calculateLoads: (bmp) => calculateExactLoads(bmp, factors).loadLb,
  };
}
