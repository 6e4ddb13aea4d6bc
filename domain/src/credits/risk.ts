import type { CalendarDate } from '../dates';
import { ONE, mapPollutants, multiplyByRatio, multiplyFixedPoint } from '../loads';
import type { FixedPoint, Pollutant, PollutantAmounts, Ratio } from '../loads';
import { subtractAmounts } from './amounts';
import type { KnownAmounts } from './amounts';
import { isInService, routeLoads, sumCredits } from './credits';
import type { RoutedLoads } from './credits';
import type { DrainageNetwork, DrainageNode } from './network';

/**
 * The way that extra load takes from a BMP's inlet. Removal is proportional as far as the outfall or
 * the next clamped BMP: one whose upstream credits exceed the load that its area generates.
 */
interface FlowPath {
  remainingFraction: FixedPoint;
  clampedBmp: { excessLb: FixedPoint; removalFraction: Ratio; outflowPath: FlowPath } | null;
}

const OUTFALL_PATH: FlowPath = { remainingFraction: ONE, clampedBmp: null };

function traceFlowPaths(
  network: DrainageNetwork,
  { creditsByBmpId, upstreamCreditsByNode }: RoutedLoads,
  key: Pollutant['key'],
): Map<DrainageNode | null, FlowPath> {
  const paths = new Map<DrainageNode | null, FlowPath>();
  for (const node of [...network].reverse()) {
    const upstreamLb = upstreamCreditsByNode.get(node)?.[key];
    if (upstreamLb === undefined) continue;
    const outflowPath = paths.get(node.downstream) ?? OUTFALL_PATH;
    const generatedLb = node.generatedLb?.[key] ?? null;
    const removalFraction = node.removalFraction[key];
    if (generatedLb === null || removalFraction === null || !creditsByBmpId.has(node.bmp.id)) {
      paths.set(node, outflowPath);
    } else if (upstreamLb > generatedLb) {
      const clampedBmp = { excessLb: upstreamLb - generatedLb, removalFraction, outflowPath };
      paths.set(node, { remainingFraction: ONE, clampedBmp });
    } else {
      const remainingFraction =
        outflowPath.remainingFraction -
        multiplyByRatio(outflowPath.remainingFraction, removalFraction);
      paths.set(node, { remainingFraction, clampedBmp: outflowPath.clampedBmp });
    }
  }
  return paths;
}

function calculateDischargeLb(extraLoadLb: FixedPoint, path: FlowPath): FixedPoint {
  let loadLb = multiplyFixedPoint(extraLoadLb, path.remainingFraction);
  for (let bmp = path.clampedBmp; bmp && loadLb > 0n; bmp = bmp.outflowPath.clampedBmp) {
    const treatableLb = loadLb > bmp.excessLb ? loadLb - bmp.excessLb : 0n;
    const outflowLb = loadLb - multiplyByRatio(treatableLb, bmp.removalFraction);
    loadLb = multiplyFixedPoint(outflowLb, bmp.outflowPath.remainingFraction);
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
      return extraLoadLb === null ? null : calculateDischargeLb(extraLoadLb, path);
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
): KnownAmounts {
  return subtractAmounts(
    sumCredits(network, (bmp) => isInService(bmp, date)).totalLb,
    sumCredits(network, (bmp) => isInService(bmp, date) && !bmpIds.has(bmp.id)).totalLb,
  );
}
