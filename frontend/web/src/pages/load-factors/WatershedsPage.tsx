import type { Watershed } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { IoGitMergeOutline } from 'react-icons/io5';
import {
  ButtonLink,
  PageHeader,
  RecordFormButton,
  createDateColumn,
  createLazyComponent,
} from '../../components';
import type { Column } from '../../components';
import { ReferenceTable, createPollutantColumns } from './ReferenceTable';
import type { FormButtonProps } from './ReferenceTable';

const WatershedFields = createLazyComponent(() => import('./WatershedFields'), 'WatershedFields');

const COLUMNS: Column<Watershed>[] = [
  { key: 'name', header: 'Watershed', className: 'font-semibold' },
  ...createPollutantColumns('lb/yr', ({ targetField }) => targetField),
  createDateColumn('targetDate', 'Target date'),
];

function WatershedFormButton(props: FormButtonProps<'watersheds'>): ReactElement {
  return (
    <RecordFormButton resource="watersheds" {...props}>
      <WatershedFields />
    </RecordFormButton>
  );
}

export function WatershedsPage(): ReactElement {
  return (
    <>
      <PageHeader
        title="Watersheds"
        description="The yearly reduction that each watershed's BMPs must reach, and by when."
        actions={
          <>
            <ButtonLink to="/reports/target-progress">See progress</ButtonLink>
            <WatershedFormButton variant="primary" />
          </>
        }
      />
      <ReferenceTable
        resource="watersheds"
        columns={COLUMNS}
        FormButton={WatershedFormButton}
        emptyState={{
          icon: IoGitMergeOutline,
          title: 'No watersheds yet',
          description: 'Add a watershed with its reduction targets to track progress toward them.',
        }}
      />
    </>
  );
}
