import { createBmpView } from '@siltline/domain/maintenance';
import { isWorkItemOpen } from '@siltline/domain/schemas';
import type { Bmp, BmpView } from '@siltline/domain/schemas';
import { useRecordsBy, useToday } from '../../sync';
import { useLoadFactors } from '../load-factors/use-load-factors';

export function useBmpView(bmp: Bmp): BmpView {
  const factors = useLoadFactors();
  const today = useToday();
  const openWorkItemCount = useRecordsBy('work-items', 'bmpId', bmp.id).filter(
    isWorkItemOpen,
  ).length;
  return createBmpView(bmp, { factors, today, openWorkItemCount });
}
