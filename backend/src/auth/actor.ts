import type { CalendarDate } from '@siltline/domain/dates';
import type { Settings, User } from '@siltline/domain/schemas';

export interface OrganizationContext {
  organizationId: string;
  settings: Settings;
  /** In the organization's time zone. */
  today: CalendarDate;
}

/** The signed-in user of a request, read from the database when the request arrived. */
export interface Actor extends OrganizationContext {
  sessionId: string;
  user: User;
}
