import type { ActivityEntry, Template, TemplateVersion, User } from '@siltline/domain/schemas';
import { findConflictNotice } from '@siltline/domain/templates';
import type { ReactElement } from 'react';
import { useSearchParams } from 'react-router';
import { Card, Notice } from '../../../components';
import { PreviewLayout } from '../preview/PreviewLayout';
import { ComparisonCard } from './ComparisonCard';
import { VersionTable } from './VersionTable';

interface VersionHistoryProps {
  template: Template;
  /** Newest first. */
  versions: TemplateVersion[];
  users: User[];
  entries: ActivityEntry[];
}

/** `?version` selects the version that is previewed and compared. It defaults to the current one. */
export function VersionHistory({
  template,
  versions,
  users,
  entries,
}: VersionHistoryProps): ReactElement | null {
  const [searchParams] = useSearchParams();
  const conflictNotice = findConflictNotice(versions, entries, users);
  const selectedVersion =
    versions.find(({ version }) => String(version) === searchParams.get('version')) ?? versions[0];
  if (!selectedVersion) return null;
  return (
    <PreviewLayout
      title={`Preview of version ${selectedVersion.version}`}
      content={selectedVersion}
    >
      {conflictNotice && <Notice tone="warning">{conflictNotice}</Notice>}
      <Card title="History" isFlush>
        <VersionTable
          template={template}
          versions={versions}
          selectedVersion={selectedVersion}
          users={users}
        />
      </Card>
      <ComparisonCard versions={versions} version={selectedVersion} />
    </PreviewLayout>
  );
}
