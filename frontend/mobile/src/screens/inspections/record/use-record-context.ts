import type { RecordContext } from '@siltline/domain/checklists';
import { useRecords, useSettings } from '../../../sync';

export function useRecordContext(): RecordContext {
  return { timeZone: useSettings().timeZone, users: useRecords('users') };
}
