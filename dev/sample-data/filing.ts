import { countDaysBetween } from '@siltline/domain/dates';
import type { CalendarDate } from '@siltline/domain/dates';
import type { MemoryRepository } from '@siltline/domain/repository';
import { RESOURCE_NAMES } from '@siltline/domain/resources';
import type { RecordWrite } from '@siltline/domain/resources';
import { TEST_LOGINS } from './test-logins';
import type { DayOffset } from './timeline';
import type { Town } from './town';

/** Before the last removal and every correction, so that `load-changes` shows each cause. */
const LATEST_FILING_DAY: DayOffset = -90;

/** A reporting year, with the town's records as they were on the day after it ended. */
export interface Filing {
  startDate: CalendarDate;
  endDate: CalendarDate;
  filingDate: CalendarDate;
  writes: RecordWrite[];
}

export function listRecordWrites(repository: MemoryRepository): RecordWrite[] {
  return RESOURCE_NAMES.flatMap((resource) =>
    repository.listRecords(resource).map((record) => ({ resource, record }) as RecordWrite),
  );
}

/** The result's `writes` are filled in when the timeline runs. */
export function scheduleFiling(town: Town): Filing {
  const latestDate = town.getDate(LATEST_FILING_DAY);
  const year = Number(latestDate.slice(0, 4)) - (latestDate.slice(5) < '07-01' ? 1 : 0);
  const filing: Filing = {
    startDate: `${year - 1}-07-01`,
    endDate: `${year}-06-30`,
    filingDate: `${year}-07-01`,
    writes: [],
  };
  town.scheduleEvent(
    countDaysBetween(town.getDate(0), filing.filingDate),
    TEST_LOGINS.reviewer,
    async () => {
      filing.writes = listRecordWrites(town.repository);
    },
  );
  return filing;
}
