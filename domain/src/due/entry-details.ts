import { selectConnectedBmps } from '../bmps';
import { calculateCreditsAtRisk, createDrainageNetwork } from '../credits';
import { calculateDistanceMeters } from '../geometry';
import type { Position } from '../geometry';
import { mapPollutants, roundLoadLb } from '../loads';
import type { PollutantAmounts } from '../loads';
import type { DueEntry, DueInputs } from './entries';

/** Credits only the series that hold one of `entries`. */
export function calculateEntryRisks(
  entries: readonly DueEntry[],
  { bmps, factors, today }: DueInputs,
): Map<string, PollutantAmounts> {
  const connectedBmps = selectConnectedBmps(
    bmps,
    entries.map(({ id }) => id),
  );
  return calculateCreditsAtRisk(createDrainageNetwork(connectedBmps, factors), today);
}

export function roundCreditAtRisk(riskLb: PollutantAmounts): DueEntry['creditAtRiskLb'] {
  return mapPollutants(({ key }) => roundLoadLb(riskLb[key]));
}

export function addCreditsAtRisk(
  entries: readonly DueEntry[],
  risksByBmpId: ReadonlyMap<string, PollutantAmounts>,
): DueEntry[] {
  return entries.map((entry) => {
    const riskLb = risksByBmpId.get(entry.id);
    return riskLb ? { ...entry, creditAtRiskLb: roundCreditAtRisk(riskLb) } : entry;
  });
}

/** `findPosition` takes the id of a BMP or project. A BMP without a position has its project's. */
export function addDistances(
  entries: readonly DueEntry[],
  origin: Position,
  findPosition: (id: string) => Position | undefined,
): DueEntry[] {
  return entries.map((entry) => {
    const position = findPosition(entry.id) ?? findPosition(entry.projectId);
    return position
      ? { ...entry, distanceMeters: Math.round(calculateDistanceMeters(origin, position)) }
      : entry;
  });
}
