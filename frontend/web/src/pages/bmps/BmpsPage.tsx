import type { ReactElement } from 'react';
import { PageHeader } from '../../components';
import { BmpFormButton } from './BmpFormButton';
import { BmpTable } from './BmpTable';

export function BmpsPage(): ReactElement {
  return (
    <>
      <PageHeader
        title="BMPs"
        description="Every project's BMPs, with their estimated loads in lb/yr."
        actions={<BmpFormButton />}
      />
      <BmpTable />
    </>
  );
}
