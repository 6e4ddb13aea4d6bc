import Big from 'big.js';
import type { CalendarDate } from '../dates';
import { isRemovedBy } from '../maintenance/flags';
import type { Bmp } from '../schemas';
import { ZERO, mapPollutants } from './amounts';
import type { ByPollutant, PollutantAmounts } from './amounts';
import type { DrainageNetwork, DrainageNode, RoutingInputs } from './network';

/** Each BMP in a series adds digits, so a long series would take quadratic time without a limit. */
export const MAX_CREDIT_DECIMAL_PLACES = 40;

export interface RoutedLoads {
  /** Holds the working BMPs only. */
  creditsByBmpId: Map<string, PollutantAmounts>;
  /** The sum of all credits upstream. Holds only nodes with a working BMP upstream. */
  upstreamCreditsByNode: Map<DrainageNode<RoutingInputs>, ByPollutant<Big>>;
}

export function isInService(
  bmp: Pick<Bmp, 'status' | 'installDate' | 'removedDate'>,
  date: CalendarDate,
): boolean {
  return bmp.status !== 'planned' && (bmp.installDate ?? date) <= date && !isRemovedBy(bmp, date);
}

function calculateSeriesCredit(
  node: DrainageNode<RoutingInputs>,
  upstreamLb: ByPollutant<Big>,
): PollutantAmounts {
  return mapPollutants(({ key }) => {
    const inflowLb = node.generatedLb[key]?.minus(upstreamLb[key]);
    const fraction = node.removalFraction[key];
    if (!inflowLb || !fraction) return null;
    if (inflowLb.lte(ZERO)) return ZERO;
    return inflowLb.times(fraction).round(MAX_CREDIT_DECIMAL_PLACES, Big.roundDown);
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
    const sumLb = upstreamCreditsByNode.get(node);
    upstreamCreditsByNode.set(
      node,
      mapPollutants(({ key }) => {
        const amountLb = creditLb[key] ?? ZERO;
        return sumLb ? sumLb[key].plus(amountLb) : amountLb;
      }),
    );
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
