import type { CalendarDate } from '../dates';
import { createLoadFactors } from '../loads';
import { countOpenWorkItemsByBmpId, getMaintenanceState } from '../maintenance';
import type { MaintenanceInputs } from '../maintenance';
import type { Bmp, BmpType, WorkItem } from '../schemas';
import type { MapRecords } from './features';

interface BmpStatusInputs {
  bmps: readonly (MaintenanceInputs & Pick<Bmp, 'id' | 'name' | 'location'>)[];
  bmpTypes: readonly BmpType[];
  workItems: readonly Pick<WorkItem, 'bmpId' | 'status'>[];
  today: CalendarDate;
}

/** Stored BMPs with the status that users see. A whole `BmpView` would also estimate their loads. */
export function deriveBmpStatuses({
  bmps,
  bmpTypes,
  workItems,
  today,
}: BmpStatusInputs): MapRecords['bmps'] {
  const factors = createLoadFactors(bmpTypes, []);
  const openWorkItemCounts = countOpenWorkItemsByBmpId(workItems);
  return bmps.map((bmp) => {
    const openWorkItemCount = openWorkItemCounts.get(bmp.id) ?? 0;
    const { status } = getMaintenanceState(bmp, { factors, today, openWorkItemCount });
    return { id: bmp.id, name: bmp.name, location: bmp.location, status };
  });
}
