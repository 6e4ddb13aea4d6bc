import type { Inspection } from '@siltline/domain/schemas';
import { useShallow } from 'zustand/react/shallow';
import { useAccount, useAccountState } from '../../sync';

/** The fields of an inspection that an answer does not change. */
export type Visit = Omit<Inspection, 'responses' | 'updatedAt'>;

/** Returns `null` for an inspection that is not on the phone. A deleted one has `deletedAt`. */
export function useVisit(inspectionId: string): Visit | null {
  const { repository } = useAccount();
  return useAccountState(
    useShallow(() => {
      const inspection = repository.getRecord('inspections', inspectionId);
      if (!inspection) return null;
      const { responses, updatedAt, ...visit } = inspection;
      return visit;
    }),
  );
}
