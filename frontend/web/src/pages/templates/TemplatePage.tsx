import type { Template } from '@siltline/domain/schemas';
import { describeSize, sortVersionsNewestFirst } from '@siltline/domain/templates';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { PageHeader, QueryState, RecordPage, useAllRecords, useCanWrite } from '../../components';
import { BmpTypesProvider } from './BmpTypesProvider';
import { VersionHistory } from './history/VersionHistory';
import { TemplateActions } from './TemplateActions';
import { TemplateBadges } from './TemplateBadges';

function TemplateHeader({ template }: { template: Template }): ReactElement {
  const canEdit = useCanWrite('templates', 'update');
  return (
    <PageHeader
      title={template.name}
      description={`Version ${template.version} · ${describeSize(template)}`}
      badge={<TemplateBadges template={template} />}
      backLink={canEdit ? { label: 'Checklists', path: '/templates' } : undefined}
      actions={canEdit && <TemplateActions template={template} />}
    />
  );
}

export function TemplatePage(): ReactElement {
  const { id } = useParams();
  // Requested here, so that they load together with the BMP types.
  const versionsQuery = useAllRecords('template-versions', { templateId: id });
  const usersQuery = useAllRecords('users');
  const entriesQuery = useAllRecords('activity-entries', { recordId: id });
  return (
    <BmpTypesProvider>
      <RecordPage resource="templates">
        {(template) => (
          <>
            <TemplateHeader template={template} />
            <QueryState query={versionsQuery}>
              {(versions) => (
                <QueryState query={usersQuery}>
                  {(users) => (
                    <VersionHistory
                      template={template}
                      versions={sortVersionsNewestFirst(versions)}
                      users={users}
                      entries={entriesQuery.data ?? []}
                    />
                  )}
                </QueryState>
              )}
            </QueryState>
          </>
        )}
      </RecordPage>
    </BmpTypesProvider>
  );
}
