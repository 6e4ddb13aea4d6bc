import type { CalendarDate } from '@siltline/domain/dates';
import type { Settings, User } from '@siltline/domain/schemas';

/** The signed-in user of a request, read from the database when the request arrived. */
export interface Actor {
  organizationId: string;
  sessionId: string;
  user: User;
  settings: Settings;
  /** In the organization's time zone. */
  today: CalendarDate;
}
