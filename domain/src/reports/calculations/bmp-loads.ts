import Big from 'big.js';
import {
  addToTotals,
  createTotals,
  hasUnknownAmount,
  isInService,
  mergeTotals,
} from '../../credits';
import type { PollutantTotals } from '../../credits';
import { POLLUTANTS, formatLoad, roundLoadLb } from '../../loads';
import type { PollutantAmounts } from '../../loads';
import { formatCount, formatList } from '../../text';
import type { DateRange, ReportContext, ReportData, ReportRow } from '../types';
import {
  createCellWriter,
  describeUnknownLoads,
  getInventoryFlag,
  matchesFilters,
} from './inventory';
import type { BmpInventory, InventoryBmp } from './inventory';
import { createPartitionMapper, mergeInInventoryOrder } from './partitions';
import type { BmpValues, Partition } from './partitions';

interface PartitionLoads {
  rows: BmpValues<ReportRow>;
  inService: PollutantTotals;
  planned: PollutantTotals;
  totalAcres: Big;
  hasSeries: boolean;
}

const addLoadCells = createCellWriter('load');
const addPlannedCells = createCellWriter('planned');

function isListed({ status, installDate, removedDate }: InventoryBmp, range: DateRange): boolean {
  if (removedDate !== null && removedDate < range.startDate) return false;
  return status === 'planned' || installDate === null || installDate <= range.endDate;
}

function describePlannedLoads(totalLb: PollutantAmounts): string {
  const parts = POLLUTANTS.map(
    ({ key }) => `${formatLoad(roundLoadLb(totalLb[key]))} lb/yr of ${key}`,
  );
  return `Planned BMPs are not in the totals. They would remove ${formatList(parts)}.`;
}

function calculatePartitionLoads(
  { network, factors }: Partition,
  { parameters, today }: ReportContext,
): PartitionLoads {
  const rows: BmpValues<ReportRow> = [];
  const inService = createTotals();
  const planned = createTotals();
  let totalAcres = new Big(0);
  let hasSeries = false;

  for (const { bmp, index, loadLb } of network) {
    if (!matchesFilters(bmp, parameters) || !isListed(bmp, parameters)) continue;
    const row = {
      bmpId: bmp.id,
      bmpName: bmp.name,
      projectId: bmp.projectId,
      projectName: bmp.projectName,
      bmpTypeName: factors.bmpTypesById.get(bmp.bmpTypeId)?.name ?? null,
      status: getInventoryFlag(bmp, factors, today).status,
      drainageAcres: bmp.drainageAcres,
      landUse: bmp.landUse,
      isInService: isInService(bmp, parameters.endDate),
      isPlanned: bmp.status === 'planned',
      isUnknown: hasUnknownAmount(loadLb),
    };
    rows[index] = addLoadCells(row, loadLb);
    if (row.isPlanned) addToTotals(planned, loadLb);
    if (!row.isInService) continue;
    addToTotals(inService, loadLb);
    totalAcres = totalAcres.plus(bmp.drainageAcres ?? 0);
    hasSeries ||= bmp.downstreamBmpId !== null;
  }
  return { rows, inService, planned, totalAcres, hasSeries };
}

const mapPartitions = createPartitionMapper(calculatePartitionLoads);

export function calculateBmpLoads(
  inventory: BmpInventory,
  { parameters, settings, today }: ReportContext,
): ReportData {
  const parts = mapPartitions(inventory, { parameters, settings, today });
  const rows = mergeInInventoryOrder(
    inventory,
    parts.map((part) => part.rows),
  );
  const inService = mergeTotals(parts.map((part) => part.inService));
  const planned = mergeTotals(parts.map((part) => part.planned));
  const totalAcres = parts.reduce((sum, part) => sum.plus(part.totalAcres), new Big(0));

  const notes = describeUnknownLoads(inService.unknownCount);
  if (planned.itemCount > planned.unknownCount) notes.push(describePlannedLoads(planned.totalLb));
  if (planned.unknownCount > 0) {
    const bmpCount = formatCount(planned.unknownCount, 'BMP');
    notes.push(`The planned totals leave out the unknown loads of ${bmpCount}.`);
  }
  if (parts.some((part) => part.hasSeries)) {
    notes.push(
      'Some BMPs drain into others, so their loads overlap. Load credits counts each pound once.',
    );
  }
  const totals = { drainageAcres: totalAcres.toNumber() };
  addLoadCells(totals, inService.totalLb);
  addPlannedCells(totals, planned.totalLb);
  return { rows, totals, notes };
}
