import Big from 'big.js';
import type { CalendarDate } from '../dates';
import type { Pollutant } from '../loads/pollutants';
import { ZERO, mapPollutants, subtractAmounts, sumAmounts } from './amounts';
import type { ByPollutant, PollutantAmounts } from './amounts';
import { MAX_CREDIT_DECIMAL_PLACES, calculateCredits, isInService, routeLoads } from './credits';
import type { RoutedLoads } from './credits';
import type { DrainageNetwork, DrainageNode } from './network';

/**
 * The way that extra load takes from a BMP's inlet. Removal is proportional as far as the outfall or
 * the next clamped BMP: one whose upstream credits exceed the load that its area generates.
 */
interface FlowPath {
  remainingFraction: Big;
  clampedBmp: { excessLb: Big; removalFraction: Big; outflowPath: FlowPath } | null;
}

const ONE = new Big(1);
const OUTFALL_PATH: FlowPath = { remainingFraction: ONE, clampedBmp: null };

function traceFlowPaths(
  network: DrainageNetwork,
  { creditsByBmpId, upstreamCreditsByNode }: RoutedLoads,
  key: Pollutant['key'],
): Map<DrainageNode | null, FlowPath> {
  const paths = new Map<DrainageNode | null, FlowPath>();
  for (const node of [...network].reverse()) {
    const upstreamLb = upstreamCreditsByNode.get(node)?.[key];
    if (!upstreamLb) continue;
    const outflowPath = paths.get(node.downstream) ?? OUTFALL_PATH;
    const generatedLb = node.generatedLb[key];
    const removalFraction = node.removalFraction[key];
    if (!generatedLb || !removalFraction || !creditsByBmpId.has(node.bmp.id)) {
      paths.set(node, outflowPath);
    } else if (upstreamLb.gt(generatedLb)) {
      const clampedBmp = { excessLb: upstreamLb.minus(generatedLb), removalFraction, outflowPath };
      paths.set(node, { remainingFraction: ONE, clampedBmp });
    } else {
      const remainingFraction = ONE.minus(removalFraction)
        .times(outflowPath.remainingFraction)
        .round(MAX_CREDIT_DECIMAL_PLACES);
      paths.set(node, { remainingFraction, clampedBmp: outflowPath.clampedBmp });
    }
  }
  return paths;
}

function calculateDischargeLb(extraLoadLb: Big, path: FlowPath): Big {
  let loadLb = extraLoadLb.times(path.remainingFraction);
  for (let bmp = path.clampedBmp; bmp && loadLb.gt(ZERO); bmp = bmp.outflowPath.clampedBmp) {
    const treatableLb = loadLb.gt(bmp.excessLb) ? loadLb.minus(bmp.excessLb) : ZERO;
    loadLb = loadLb
      .minus(treatableLb.times(bmp.removalFraction))
      .times(bmp.outflowPath.remainingFraction)
      .round(MAX_CREDIT_DECIMAL_PLACES);
  }
  return loadLb;
}

/**
 * For each BMP in service on `date`, by id: the fall in total credit if it alone stopped working.
 * This is less than its credit when a BMP downstream would remove part of the extra load.
 */
export function calculateCreditsAtRisk(
  network: DrainageNetwork,
  date: CalendarDate,
): Map<string, PollutantAmounts> {
  const routedLoads = routeLoads(network, (bmp) => isInService(bmp, date));
  const paths = mapPollutants(({ key }) => traceFlowPaths(network, routedLoads, key));
  const risksByBmpId = new Map(routedLoads.creditsByBmpId);
  for (const { bmp, downstream } of network) {
    const creditLb = downstream && routedLoads.creditsByBmpId.get(bmp.id);
    if (!creditLb) continue;
    const riskLb = mapPollutants(({ key }) => {
      const extraLoadLb = creditLb[key];
      const path = paths[key].get(downstream) ?? OUTFALL_PATH;
      return extraLoadLb && calculateDischargeLb(extraLoadLb, path);
    });
    risksByBmpId.set(bmp.id, riskLb);
  }
  return risksByBmpId;
}

/** The fall in total credit on `date` if all of `bmpIds` stopped working together. */
export function calculateGroupCreditAtRisk(
  network: DrainageNetwork,
  date: CalendarDate,
  bmpIds: ReadonlySet<string>,
): ByPollutant<Big> {
  const { creditsByBmpId } = routeLoads(
    network,
    (bmp) => isInService(bmp, date) && !bmpIds.has(bmp.id),
  );
  return subtractAmounts(
    sumAmounts(calculateCredits(network, date).values()).totalLb,
    sumAmounts(creditsByBmpId.values()).totalLb,
  );
}
