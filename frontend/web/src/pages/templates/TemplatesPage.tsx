import { formatTimestamp } from '@siltline/domain/dates';
import type { Template } from '@siltline/domain/schemas';
import {
  createNewDraft,
  describeSize,
  listUnusedStarters,
  sortTemplates,
} from '@siltline/domain/templates';
import type { ReactElement } from 'react';
import { IoAddOutline, IoCloudUploadOutline, IoListOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import {
  Button,
  Card,
  DataTable,
  DialogButton,
  EmptyState,
  Notice,
  PageHeader,
  QueryState,
  getRecordPath,
  useAllRecords,
  useSession,
} from '../../components';
import type { Column } from '../../components';
import { BmpTypesProvider } from './BmpTypesProvider';
import { ImportDialog } from './ImportDialog';
import { StartersCard } from './StartersCard';
import { NEW_TEMPLATE_PATH, useStartDraft, useStoredDraft } from './stored-drafts';
import { TemplateBadges } from './TemplateBadges';

function TemplateTable({ templates }: { templates: Template[] }): ReactElement {
  const { timeZone } = useSession().settings;
  const columns: Column<Template>[] = [
    { key: 'name', header: 'Checklist' },
    {
      key: 'active',
      header: 'Status',
      render: (template) => <TemplateBadges template={template} />,
    },
    {
      key: 'items',
      header: 'Size',
      render: describeSize,
      getSortValue: ({ items }) => items.length,
    },
    {
      key: 'updatedAt',
      header: 'Last changed',
      render: ({ updatedAt }) => formatTimestamp(updatedAt, timeZone),
    },
    { key: 'version', header: 'Version', isNumeric: true },
  ];
  if (templates.length === 0) {
    return (
      <EmptyState
        icon={IoListOutline}
        title="No checklists yet"
        description="Add a starter and fit it to your permit, import a file from another agency, or write your own."
      />
    );
  }
  return (
    <DataTable
      label="Checklists"
      columns={columns}
      rows={templates}
      getRowPath={({ id }) => getRecordPath('templates', id)}
    />
  );
}

export function TemplatesPage(): ReactElement {
  const templatesQuery = useAllRecords('templates');
  const startDraft = useStartDraft();
  const hasNewDraft = useStoredDraft().readDraft() !== null;
  return (
    <BmpTypesProvider>
      <PageHeader
        title="Checklists"
        description="Each saved edit is a new version. Earlier inspections keep theirs."
        actions={
          <>
            <DialogButton label="Import" icon={IoCloudUploadOutline}>
              {(closeDialog) => <ImportDialog onClose={closeDialog} />}
            </DialogButton>
            <Button
              variant="primary"
              icon={IoAddOutline}
              onClick={() => startDraft(createNewDraft())}
            >
              New checklist
            </Button>
          </>
        }
      />
      <QueryState query={templatesQuery}>
        {(templates) => (
          <div className="space-y-4">
            {hasNewDraft && (
              <Notice
                tone="warning"
                action={
                  <Link to={NEW_TEMPLATE_PATH} className="font-semibold underline">
                    Continue editing
                  </Link>
                }
              >
                You have a new checklist that is not saved.
              </Notice>
            )}
            <Card isFlush>
              <TemplateTable templates={sortTemplates(templates)} />
            </Card>
            <StartersCard starters={listUnusedStarters(templates)} />
          </div>
        )}
      </QueryState>
    </BmpTypesProvider>
  );
}
