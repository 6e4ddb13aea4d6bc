import { calculateBondTotals, calculateFeeTotals } from '@siltline/domain/projects';
import { formatAmount } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import {
  RecordFormButton,
  RecordTable,
  createLazyComponent,
  useAllRecords,
  useSession,
} from '../../../components';
import { BOND_TABLE, FEE_TABLE } from '../../finance/tables';
import { useProject } from '../use-project';

const FeeFields = createLazyComponent(() => import('../../finance/FeeFields'), 'FeeFields');
const BondFields = createLazyComponent(() => import('../../finance/BondFields'), 'BondFields');

function describeTotals(totals: Record<string, string>): string {
  return Object.entries(totals)
    .map(([status, amount]) => `${formatAmount(amount)} ${status}`)
    .join(' · ');
}

export function FinanceSection(): ReactElement {
  const project = useProject();
  const { today } = useSession();
  const query = { projectId: project.id };
  const fees = useAllRecords('fees', query).data;
  const bonds = useAllRecords('bonds', query).data;
  return (
    <div className="space-y-4">
      <RecordTable
        {...FEE_TABLE}
        title="Fees"
        description={fees && describeTotals(calculateFeeTotals(fees))}
        query={query}
        parameterPrefix="fees."
        actions={
          <RecordFormButton resource="fees" initialValues={query}>
            <FeeFields />
          </RecordFormButton>
        }
      />
      <RecordTable
        {...BOND_TABLE}
        title="Bonds"
        description={bonds && describeTotals(calculateBondTotals(bonds))}
        query={query}
        parameterPrefix="bonds."
        actions={
          <RecordFormButton resource="bonds" initialValues={{ ...query, postedDate: today }}>
            <BondFields />
          </RecordFormButton>
        }
      />
    </div>
  );
}
