import type { ReactElement } from 'react';
import { PageHeader, RecordTable } from '../../components';
import { BOND_TABLE } from './tables';

export function BondsPage(): ReactElement {
  return (
    <>
      <PageHeader title="Bonds" description="Bonds held and released across all projects." />
      <RecordTable {...BOND_TABLE} />
    </>
  );
}
