import type { BmpTypeNames } from '@siltline/domain/templates';
import { createContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { QueryState, useAllRecords } from '../../components';
import { useRequiredContext } from '../../components/ui/use-required-context';

const BmpTypesContext = createContext<BmpTypeNames | null>(null);

export function useBmpTypes(): BmpTypeNames {
  return useRequiredContext(BmpTypesContext, 'BmpTypesProvider');
}

/** Waits for the BMP types, without which an import or export would lose a section's types. */
export function BmpTypesProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <QueryState query={useAllRecords('bmp-types')}>
      {(bmpTypes) => <BmpTypesContext value={bmpTypes}>{children}</BmpTypesContext>}
    </QueryState>
  );
}
