/** The lists behind a watershed's "At risk" and "Planned" figures, with each BMP's part of them. */
import { dequal } from 'dequal';
import { hasUnknownAmount, routeLoads, sumLoads } from '../../credits';
import { mapPollutants } from '../../loads';
import type { PollutantAmounts } from '../../loads';
import type { Watershed } from '../../schemas';
import type { ReportData } from '../types';
import { createCellWriter, describeUnknownLoads, roundCreditLb } from './inventory';
import type { BmpInventory, InventoryBmp } from './inventory';
import { createPartitionMapper, mergeInInventoryOrder } from './partitions';
import type { BmpValues, Partition } from './partitions';
import { listWatershedScenarios } from './watershed-credits';
import type { ScenarioDates } from './watershed-credits';

type ScenarioName = 'isWorkingWithoutFlagged' | 'isWorking' | 'isWorkingWithPlanned';

/** A figure that is a watershed's credit with a group of its BMPs, less its credit without them. */
interface BreakdownDefinition {
  scenarioWithGroup: ScenarioName;
  scenarioWithoutGroup: ScenarioName;
  cellPrefix: string;
  /** The row field that is `true` for a BMP of the group. */
  groupKey: string;
  /** Explains the rows of the other BMPs, which are listed because they are downstream of the group. */
  downstreamNote: string;
}

interface CreditDifference {
  bmp: InventoryBmp;
  isInGroup: boolean;
  differenceLb: PollutantAmounts;
}

type BreakdownCalculator = (
  inventory: BmpInventory,
  watersheds: readonly Watershed[],
  dates: ScenarioDates,
) => ReportData;

function findCreditDifferences(
  { scenarioWithGroup, scenarioWithoutGroup }: BreakdownDefinition,
  partition: Partition,
  dates: ScenarioDates,
): BmpValues<CreditDifference> {
  const differences: BmpValues<CreditDifference> = [];
  for (const { network, isMember, ...scenarios } of listWatershedScenarios(partition, dates)) {
    const creditsWithGroup = routeLoads(network, scenarios[scenarioWithGroup]).creditsByBmpId;
    const creditsWithoutGroup = routeLoads(network, scenarios[scenarioWithoutGroup]).creditsByBmpId;
    for (const { bmp, index } of network) {
      const withGroupLb = creditsWithGroup.get(bmp.id);
      const withoutGroupLb = creditsWithoutGroup.get(bmp.id);
      if (!isMember(bmp) || !withGroupLb || dequal(withGroupLb, withoutGroupLb)) continue;
      const differenceLb = mapPollutants(({ key }) =>
        withGroupLb[key] === null ? null : withGroupLb[key] - (withoutGroupLb?.[key] ?? 0n),
      );
      differences[index] = { bmp, isInGroup: !withoutGroupLb, differenceLb };
    }
  }
  return differences;
}

function createBreakdownCalculator(definition: BreakdownDefinition): BreakdownCalculator {
  const { cellPrefix, groupKey, downstreamNote } = definition;
  const addRowCells = createCellWriter(cellPrefix, roundCreditLb);
  // A total is rounded to 0.1, so that it equals its figure.
  const addTotalCells = createCellWriter(cellPrefix);
  const mapPartitions = createPartitionMapper((partition, dates: ScenarioDates) =>
    findCreditDifferences(definition, partition, dates),
  );

  return (inventory, watersheds, dates) => {
    const watershedNames = new Map<string | null, string>(
      watersheds.map(({ id, name }) => [id, name]),
    );
    const differences = mergeInInventoryOrder(inventory, mapPartitions(inventory, dates)).filter(
      ({ bmp }) => watershedNames.has(bmp.watershedId),
    );
    const rows = differences.map(({ bmp, isInGroup, differenceLb }) => {
      const row = {
        bmpId: bmp.id,
        bmpName: bmp.name,
        projectId: bmp.projectId,
        projectName: bmp.projectName,
        watershedName: watershedNames.get(bmp.watershedId) ?? null,
        [groupKey]: isInGroup,
        isUnknown: hasUnknownAmount(differenceLb),
      };
      return addRowCells(row, differenceLb);
    });
    const { totalLb, unknownCount } = sumLoads(differences.map(({ differenceLb }) => differenceLb));
    const notes = describeUnknownLoads(unknownCount);
    if (differences.some(({ isInGroup }) => !isInGroup)) notes.push(downstreamNote);
    return { rows, totals: addTotalCells({}, totalLb), notes };
  };
}

export const calculateAtRiskBreakdown = createBreakdownCalculator({
  scenarioWithGroup: 'isWorking',
  scenarioWithoutGroup: 'isWorkingWithoutFlagged',
  cellPrefix: 'atRisk',
  groupKey: 'isFlagged',
  downstreamNote:
    'A negative value is load that a BMP would catch if the flagged ones upstream stopped working.',
});

export const calculatePlannedBreakdown = createBreakdownCalculator({
  scenarioWithGroup: 'isWorkingWithPlanned',
  scenarioWithoutGroup: 'isWorking',
  cellPrefix: 'planned',
  groupKey: 'isPlanned',
  downstreamNote:
    'A negative value is credit that a BMP in service gives up to a planned one upstream.',
});
