import Big from 'big.js';
import { calculateCreditsAtRisk, createDrainageNetwork, isInService, routeLoads } from '../credits';
import type { CreditInputs, DrainageNode, KnownAmounts } from '../credits';
import { formatDate } from '../dates';
import type { CalendarDate } from '../dates';
import {
  POLLUTANTS,
  formatDrainageAcres,
  formatLoad,
  formatQuantity,
  multiplyByRatio,
  roundLoadLb,
  toDecimal,
  toFixedPoint,
} from '../loads';
import type { LoadFactors, Pollutant } from '../loads';
import { isRemovedBy } from '../maintenance';
import type { Bmp } from '../schemas';
import { selectConnectedBmps } from './series';

export type NamedCreditInputs = CreditInputs & Pick<Bmp, 'name'>;
export type SeriesNeighbor = Pick<Bmp, 'id' | 'name' | 'drainageAcres'>;

export interface CreditLine {
  label: Pollutant['label'];
  creditLb: number | null;
  creditAtRiskLb: number | null;
  /** `null` unless BMPs upstream make the credit differ from the load. */
  formula: string | null;
}

export interface CreditExplanation {
  /** Empty when the BMP is not in service. */
  lines: CreditLine[];
  summary: string;
  /** Set when the drainage areas in the series contradict each other. */
  warning: string | null;
  /** The BMPs that drain directly into this one. */
  upstreamBmps: SeriesNeighbor[];
  downstreamBmp: SeriesNeighbor | null;
}

export const CREDIT_AT_RISK_DEFINITION =
  'At risk is how far the total would fall if this BMP stopped working, after any BMP downstream caught its share.';

function describeSeriesFormula(
  node: DrainageNode,
  upstreamLb: KnownAmounts,
  { key }: Pollutant,
): string | null {
  const generatedLb = node.generatedLb?.[key] ?? null;
  const removalFraction = node.removalFraction[key];
  if (generatedLb === null || removalFraction === null) return null;
  const removalPercent = toDecimal(multiplyByRatio(toFixedPoint(100), removalFraction));
  const generated = `${formatLoad(roundLoadLb(generatedLb))} generated`;
  const removed = `${formatLoad(roundLoadLb(upstreamLb[key]))} removed upstream`;
  return upstreamLb[key] > generatedLb
    ? `${removed} leaves nothing of ${generated}`
    : `(${generated} − ${removed}) × ${formatQuantity(removalPercent)}%`;
}

function summarizeCredit(
  bmp: CreditInputs,
  hasUpstreamCredit: boolean,
  today: CalendarDate,
): string {
  if (isRemovedBy(bmp, today)) return 'A removed BMP earns no credit.';
  if (bmp.status === 'planned') return 'A planned BMP earns credit once it is installed.';
  if (bmp.installDate && bmp.installDate > today) {
    return `Credit starts on the install date, ${formatDate(bmp.installDate)}.`;
  }
  return hasUpstreamCredit
    ? 'Pounds that BMPs upstream already remove are not counted again here.'
    : 'No BMP in service is upstream, so the whole load counts toward totals and targets.';
}

function findAreaWarning(
  { drainageAcres }: CreditInputs,
  upstreamBmps: CreditInputs[],
): string | null {
  const upstreamAcres = upstreamBmps.reduce(
    (sum, bmp) => sum.plus(bmp.drainageAcres ?? 0),
    new Big(0),
  );
  if (drainageAcres === null || upstreamAcres.lte(drainageAcres)) return null;
  return (
    `The BMPs upstream drain ${formatDrainageAcres(upstreamAcres)}, more than this BMP's ` +
    `${formatDrainageAcres(drainageAcres)}. Its drainage area should include theirs.`
  );
}

function toNeighbor({ id, name, drainageAcres }: NamedCreditInputs): SeriesNeighbor {
  return { id, name, drainageAcres };
}

/** Returns `null` when `bmps` does not hold `bmpId`. `bmps` must hold its whole series. */
export function explainCredit(
  bmpId: string,
  bmps: readonly NamedCreditInputs[],
  factors: LoadFactors,
  today: CalendarDate,
): CreditExplanation | null {
  const network = createDrainageNetwork(selectConnectedBmps(bmps, [bmpId]), factors);
  const node = network.find(({ bmp }) => bmp.id === bmpId);
  if (!node) return null;

  const { creditsByBmpId, upstreamCreditsByNode } = routeLoads(network, (bmp) =>
    isInService(bmp, today),
  );
  const creditLb = creditsByBmpId.get(bmpId);
  const riskLb = calculateCreditsAtRisk(network, today).get(bmpId);
  const upstreamLb = upstreamCreditsByNode.get(node);
  const upstreamBmps = network
    .filter(({ downstream }) => downstream === node)
    .map(({ bmp }) => bmp)
    .sort((first, second) => first.name.localeCompare(second.name));

  return {
    lines:
      creditLb && riskLb
        ? POLLUTANTS.map((pollutant) => ({
            label: pollutant.label,
            creditLb: roundLoadLb(creditLb[pollutant.key]),
            creditAtRiskLb: roundLoadLb(riskLb[pollutant.key]),
            formula: upstreamLb ? describeSeriesFormula(node, upstreamLb, pollutant) : null,
          }))
        : [],
    summary: summarizeCredit(node.bmp, upstreamLb !== undefined, today),
    warning: findAreaWarning(
      node.bmp,
      upstreamBmps.filter((bmp) => !isRemovedBy(bmp, today)),
    ),
    upstreamBmps: upstreamBmps.map(toNeighbor),
    downstreamBmp: node.downstream && toNeighbor(node.downstream.bmp),
  };
}
