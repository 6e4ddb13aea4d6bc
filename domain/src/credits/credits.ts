import type { CalendarDate } from '../dates';
import { mapPollutants, multiplyFixedPoint } from '../loads';
import type { PollutantAmounts } from '../loads';
import { isRemovedBy } from '../maintenance/flags';
import type { Bmp } from '../schemas';
import { NO_CREDIT, addKnownAmounts } from './amounts';
import type { KnownAmounts } from './amounts';
import type { DrainageNetwork, DrainageNode, RoutingInputs } from './network';

export interface RoutedLoads {
  /** Holds the working BMPs only. */
  creditsByBmpId: Map<string, PollutantAmounts>;
  /** The sum of all credits upstream. Holds only nodes with a working BMP upstream. */
  upstreamCreditsByNode: Map<DrainageNode<RoutingInputs>, KnownAmounts>;
}

export function isInService(
  bmp: Pick<Bmp, 'status' | 'installDate' | 'removedDate'>,
  date: CalendarDate,
): boolean {
  return bmp.status !== 'planned' && (bmp.installDate ?? date) <= date && !isRemovedBy(bmp, date);
}

function calculateSeriesCredit(
  node: DrainageNode<RoutingInputs>,
  upstreamLb: KnownAmounts,
): PollutantAmounts {
  return mapPollutants(({ key }) => {
    const generatedLb = node.generatedLb[key];
    const fraction = node.removalFraction[key];
    if (generatedLb === null || fraction === null) return null;
    const inflowLb = generatedLb - upstreamLb[key];
    return inflowLb > 0n ? multiplyFixedPoint(inflowLb, fraction) : 0n;
  });
}

/** Passes loads down `network`. Only BMPs that `isWorking` accepts remove any. */
export function routeLoads<Inputs extends RoutingInputs>(
  network: DrainageNetwork<Inputs>,
  isWorking: (bmp: Inputs) => boolean,
): RoutedLoads {
  const creditsByBmpId: RoutedLoads['creditsByBmpId'] = new Map();
  const upstreamCreditsByNode: RoutedLoads['upstreamCreditsByNode'] = new Map();

  function addUpstreamCredit(node: DrainageNode<Inputs> | null, creditLb: PollutantAmounts): void {
    if (!node) return;
    const sumLb = upstreamCreditsByNode.get(node) ?? NO_CREDIT;
    upstreamCreditsByNode.set(node, addKnownAmounts(sumLb, creditLb));
  }

  for (const node of network) {
    const upstreamLb = upstreamCreditsByNode.get(node);
    if (upstreamLb) addUpstreamCredit(node.downstream, upstreamLb);
    if (!isWorking(node.bmp)) continue;
    const creditLb = upstreamLb ? calculateSeriesCredit(node, upstreamLb) : node.loadLb;
    creditsByBmpId.set(node.bmp.id, creditLb);
    addUpstreamCredit(node.downstream, creditLb);
  }
  return { creditsByBmpId, upstreamCreditsByNode };
}

/** The credit of each BMP that is in service on `date`, by BMP id. */
export function calculateCredits(
  network: DrainageNetwork,
  date: CalendarDate,
): Map<string, PollutantAmounts> {
  return routeLoads(network, (bmp) => isInService(bmp, date)).creditsByBmpId;
}
