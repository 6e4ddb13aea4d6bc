import { formatDate } from '@siltline/domain/dates';
import type { CalendarDate } from '@siltline/domain/dates';
import type { ReactElement } from 'react';
import { useSession } from '../../session/SessionProvider';
import { OptionalValue } from './DetailList';

interface DateTextProps {
  date: CalendarDate | null;
  /** Marks a past date as overdue. */
  isOpenDeadline?: boolean;
}

export function DateText({ date, isOpenDeadline }: DateTextProps): ReactElement {
  const { today } = useSession();
  return (
    <span className="whitespace-nowrap">
      <OptionalValue>{date && formatDate(date)}</OptionalValue>
      {isOpenDeadline && date && date < today && (
        <span className="block text-caption font-semibold text-danger">Overdue</span>
      )}
    </span>
  );
}
