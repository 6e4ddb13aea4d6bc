import type { ReactElement } from 'react';
import { PageHeader, RecordTable } from '../../components';
import { FEE_TABLE } from './tables';

export function FeesPage(): ReactElement {
  return (
    <>
      <PageHeader title="Fees" description="Fees due, paid and waived across all projects." />
      <RecordTable {...FEE_TABLE} />
    </>
  );
}
