import { addCalendarDays, getTimestamp } from '@siltline/domain/dates';
import type { CalendarDate } from '@siltline/domain/dates';
import { applyMutation } from '@siltline/domain/mutations';
import type { FieldValues, Mutation } from '@siltline/domain/mutations';
import type { MemoryRepository } from '@siltline/domain/repository';
import type { WriteEnvironment } from '@siltline/domain/resources';
import type { RecordOf, ResourceName } from '@siltline/domain/schemas';
import { createRandom } from './random';

export const TIME_ZONE = 'America/New_York';

/** A day relative to today: -1 is yesterday. */
export type DayOffset = number;

export const FIRST_DAY: DayOffset = -1150;

const WORKDAY_START_TIME = '08:20';
const WORKDAY_MS = 8 * 60 * 60 * 1000;
const WRITE_INTERVAL_MS = 9000;

export type Author = WriteEnvironment['user'];

/** Writes records as one user, at the simulated time of one event. */
export interface RecordWriter {
  createRecord<Name extends ResourceName>(
    resource: Name,
    changes: FieldValues,
    id?: string,
  ): Promise<RecordOf<Name>>;
  updateRecord<Name extends ResourceName>(
    resource: Name,
    id: string,
    changes: FieldValues,
  ): Promise<RecordOf<Name>>;
}

type EventAction = (writer: RecordWriter) => Promise<unknown>;

export interface Timeline {
  getDate(day: DayOffset): CalendarDate;
  /** An action may schedule further events on later days. */
  scheduleEvent(day: DayOffset, author: Author, action: EventAction): void;
  /** Runs the events through yesterday in order. Later ones never run, which leaves work open. */
  runEvents(): Promise<void>;
}

export function createTimeline(repository: MemoryRepository, today: CalendarDate): Timeline {
  const eventsByDay = new Map<DayOffset, { author: Author; action: EventAction }[]>();
  const generateId = createRandom('record-ids').drawId;
  const getDate = (day: DayOffset): CalendarDate => addCalendarDays(today, day);

  function createWriter(user: Author, startTimeMs: number): RecordWriter {
    let timeMs = startTimeMs;
    async function writeRecord<Name extends ResourceName>(
      mutation: Mutation<Name>,
    ): Promise<RecordOf<Name>> {
      timeMs += WRITE_INTERVAL_MS;
      const environment = {
        user,
        now: new Date(timeMs).toISOString(),
        timeZone: TIME_ZONE,
        generateId,
      };
      return (await applyMutation(repository, mutation, environment)).record;
    }
    return {
      createRecord: (resource, changes, id = generateId()) =>
        writeRecord({ resource, operation: 'create', id, changes }),
      updateRecord: (resource, id, changes) =>
        writeRecord({ resource, operation: 'update', id, changes }),
    };
  }

  return {
    getDate,
    scheduleEvent(day, author, action) {
      if (day < FIRST_DAY) throw new RangeError(`day ${day} is before FIRST_DAY (${FIRST_DAY}).`);
      eventsByDay.set(day, [...(eventsByDay.get(day) ?? []), { author, action }]);
    },
    async runEvents() {
      for (let day = FIRST_DAY; day < 0; day++) {
        const events = eventsByDay.get(day);
        if (!events) continue;
        const dayStartMs = Date.parse(getTimestamp(getDate(day), WORKDAY_START_TIME, TIME_ZONE));
        for (const [index, { author, action }] of events.entries()) {
          await action(
            createWriter(author, dayStartMs + (WORKDAY_MS * (index + 0.3)) / events.length),
          );
        }
      }
    },
  };
}
