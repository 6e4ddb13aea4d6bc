import type { Template } from '@siltline/domain/schemas';
import { describeSize, sortVersionsNewestFirst } from '@siltline/domain/templates';
import type { ReactElement } from 'react';
import { PageHeader, QueryState, RecordPage, useAllRecords, useCanWrite } from '../../components';
import { BmpTypesProvider } from './BmpTypesProvider';
import { VersionHistory } from './history/VersionHistory';
import { TemplateActions } from './TemplateActions';
import { TemplateBadges } from './TemplateBadges';

function TemplateDetail({ template }: { template: Template }): ReactElement {
  const canEdit = useCanWrite('templates', 'update');
  const versionsQuery = useAllRecords('template-versions', { templateId: template.id });
  return (
    <>
      <PageHeader
        title={template.name}
        description={`Version ${template.version} · ${describeSize(template)}`}
        badge={<TemplateBadges template={template} />}
        backLink={canEdit ? { label: 'Checklists', path: '/templates' } : undefined}
        actions={canEdit && <TemplateActions template={template} />}
      />
      <QueryState query={versionsQuery}>
        {(versions) => (
          <VersionHistory template={template} versions={sortVersionsNewestFirst(versions)} />
        )}
      </QueryState>
    </>
  );
}

export function TemplatePage(): ReactElement {
  return (
    <BmpTypesProvider>
      <RecordPage resource="templates">
        {(template) => <TemplateDetail template={template} />}
      </RecordPage>
    </BmpTypesProvider>
  );
}
