import type { ReactElement } from 'react';
import { PageHeader } from '../../components';
import { InspectionTable } from './InspectionTable';

export function InspectionsPage(): ReactElement {
  return (
    <>
      <PageHeader title="Inspections" description="Every visit, as it was asked and answered." />
      <InspectionTable />
    </>
  );
}
