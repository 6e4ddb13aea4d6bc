import { dequal } from 'dequal';
import { hasUnknownAmount, routeLoads, sumLoads } from '../../credits';
import { mapPollutants } from '../../loads';
import type { PollutantAmounts } from '../../loads';
import type { Watershed } from '../../schemas';
import type { ReportData } from '../types';
import { createCellWriter, describeUnknownLoads, roundCreditLb } from './inventory';
import type { BmpInventory, InventoryBmp } from './inventory';
import { createPartitionMapper, mergeInInventoryOrder } from './partitions';
import type { Partition } from './partitions';
import { listWatershedScenarios } from './watershed-credits';
import type { ScenarioDates } from './watershed-credits';

interface PlannedCredit {
  bmp: InventoryBmp;
  /** False for a BMP in service, which loses credit to a planned one upstream. */
  isPlanned: boolean;
  changeLb: PollutantAmounts;
}

const addPlannedCells = createCellWriter('planned', roundCreditLb);

function findPlannedCredits(
  partition: Partition,
  dates: ScenarioDates,
): Map<InventoryBmp, PlannedCredit> {
  const creditsByBmp = new Map<InventoryBmp, PlannedCredit>();
  for (const { network, isMember, ...scenarios } of listWatershedScenarios(partition, dates)) {
    const current = routeLoads(network, scenarios.isWorking).creditsByBmpId;
    const future = routeLoads(network, scenarios.isWorkingWithPlanned).creditsByBmpId;
    for (const { bmp } of network) {
      const currentLb = current.get(bmp.id);
      const futureLb = future.get(bmp.id);
      if (!isMember(bmp) || !futureLb || dequal(futureLb, currentLb)) continue;
      const changeLb = mapPollutants(({ key }) =>
        futureLb[key] === null ? null : futureLb[key] - (currentLb?.[key] ?? 0n),
      );
      creditsByBmp.set(bmp, { bmp, isPlanned: !currentLb, changeLb });
    }
  }
  return creditsByBmp;
}

const mapPartitions = createPartitionMapper(findPlannedCredits);

/** Each BMP's part of the credit that `watersheds` gain once their planned BMPs are built. */
export function calculatePlannedCredits(
  inventory: BmpInventory,
  watersheds: readonly Watershed[],
  dates: ScenarioDates,
): ReportData {
  const watershedNames = new Map<string | null, string>(
    watersheds.map(({ id, name }) => [id, name]),
  );
  const credits = mergeInInventoryOrder(inventory, mapPartitions(inventory, dates)).filter(
    ({ bmp }) => watershedNames.has(bmp.watershedId),
  );
  const rows = credits.map(({ bmp, isPlanned, changeLb }) => {
    const row = {
      bmpId: bmp.id,
      bmpName: bmp.name,
      projectId: bmp.projectId,
      projectName: bmp.projectName,
      watershedName: watershedNames.get(bmp.watershedId) ?? null,
      isPlanned,
      isUnknown: hasUnknownAmount(changeLb),
    };
    return addPlannedCells(row, changeLb);
  });
  const { totalLb, unknownCount } = sumLoads(credits.map(({ changeLb }) => changeLb));
  const notes = describeUnknownLoads(unknownCount);
  if (credits.some(({ isPlanned }) => !isPlanned)) {
    notes.push(
      'A negative value is credit that a BMP in service gives up to a planned one upstream.',
    );
  }
  return { rows, totals: addPlannedCells({}, totalLb), notes };
}
