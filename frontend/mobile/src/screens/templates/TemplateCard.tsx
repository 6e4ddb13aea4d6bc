import type { Template } from '@siltline/domain/schemas';
import { describeSize } from '@siltline/domain/templates';
import type { ReactElement } from 'react';
import { Badge, ListCard, SyncBadge } from '../../components';
import { useAppNavigation } from '../../navigation/param-list';
import { useHasDraft } from './editor/use-template-draft';
import { useConflictNotice, useTemplateVersions } from './use-template-versions';

export function TemplateBadges({ template }: { template: Template }): ReactElement {
  const [currentVersion] = useTemplateVersions(template.id);
  const hasDraft = useHasDraft(template.id);
  return (
    <>
      {currentVersion && <Badge label={`Version ${currentVersion.version}`} tone="info" />}
      {!template.active && <Badge label="Retired" tone="neutral" />}
      <SyncBadge id={template.id} />
      {hasDraft && <Badge label="Unsaved changes" tone="warning" icon="create-outline" />}
    </>
  );
}

export function TemplateCard({ template }: { template: Template }): ReactElement {
  const navigation = useAppNavigation();
  const conflictNotice = useConflictNotice(useTemplateVersions(template.id));
  return (
    <ListCard
      title={template.name}
      subtitle={describeSize(template)}
      badges={
        <>
          <TemplateBadges template={template} />
          {conflictNotice !== null && (
            <Badge label="Two edits at once" tone="warning" icon="warning-outline" />
          )}
        </>
      }
      onPress={() => navigation.navigate('TemplateDetail', { id: template.id })}
    />
  );
}
