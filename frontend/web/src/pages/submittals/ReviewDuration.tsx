import { countDaysBetween } from '@siltline/domain/dates';
import type { Submittal } from '@siltline/domain/schemas';
import { formatCount } from '@siltline/domain/text';
import { useSession } from '../../components';

export function ReviewDuration({ submittal }: { submittal: Submittal }): string {
  const { today } = useSession();
  const dayCount = countDaysBetween(submittal.receivedDate, submittal.decisionDate ?? today);
  return formatCount(Math.max(0, dayCount), 'day');
}
