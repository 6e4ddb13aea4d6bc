import type { CalendarDate } from '../dates';
import { mapPollutants, multiplyByRatio } from '../loads';
import type { PollutantAmounts } from '../loads';
import { isRemovedBy } from '../maintenance/flags';
import type { Bmp } from '../schemas';
import { NO_CREDIT, addKnownAmounts, addToTotals, createTotals } from './amounts';
import type { KnownAmounts, PollutantTotals } from './amounts';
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
    const generatedLb = node.generatedLb?.[key] ?? null;
    const fraction = node.removalFraction[key];
    if (generatedLb === null || fraction === null) return null;
    const inflowLb = generatedLb - upstreamLb[key];
    return inflowLb > 0n ? multiplyByRatio(inflowLb, fraction) : 0n;
  });
}

/** Passes loads down `network`. Only BMPs that `isWorking` accepts remove any, and get a credit. */
export function visitCredits<Inputs extends RoutingInputs>(
  network: DrainageNetwork<Inputs>,
  isWorking: (bmp: Inputs) => boolean,
  onCredit: (node: DrainageNode<Inputs>, creditLb: PollutantAmounts) => void,
): RoutedLoads['upstreamCreditsByNode'] {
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
    onCredit(node, creditLb);
    addUpstreamCredit(node.downstream, creditLb);
  }
  return upstreamCreditsByNode;
}

/** The credits in `network` when only the BMPs that `isWorking` accepts remove any load. */
export function routeLoads<Inputs extends RoutingInputs>(
  network: DrainageNetwork<Inputs>,
  isWorking: (bmp: Inputs) => boolean,
): RoutedLoads {
  const creditsByBmpId: RoutedLoads['creditsByBmpId'] = new Map();
  const upstreamCreditsByNode = visitCredits(network, isWorking, ({ bmp }, creditLb) =>
    creditsByBmpId.set(bmp.id, creditLb),
  );
  return { creditsByBmpId, upstreamCreditsByNode };
}

/** The total of the credits of `routeLoads`, over the BMPs that `isCounted` accepts. */
export function sumCredits<Inputs extends RoutingInputs>(
  network: DrainageNetwork<Inputs>,
  isWorking: (bmp: Inputs) => boolean,
  isCounted: (bmp: Inputs) => boolean = () => true,
): PollutantTotals {
  const totals = createTotals();
  visitCredits(network, isWorking, ({ bmp }, creditLb) => {
    if (isCounted(bmp)) addToTotals(totals, creditLb);
  });
  return totals;
}
