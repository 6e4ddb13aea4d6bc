import { formatTimestamp } from '@siltline/domain/dates';
import type { Template, TemplateVersion, User } from '@siltline/domain/schemas';
import {
  createInspectionCountQuery,
  createRestoreDraft,
  getAuthorName,
  hasSameContent,
} from '@siltline/domain/templates';
import type { TemplateDraft } from '@siltline/domain/templates';
import { groupDigits } from '@siltline/domain/text';
import clsx from 'clsx';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Link, useSearchParams } from 'react-router';
import {
  Badge,
  Button,
  LazyBoundary,
  createLazyComponent,
  useCanWrite,
  useRecordList,
  useSession,
} from '../../../components';
import { useBmpTypes } from '../BmpTypesProvider';

const SaveDialog = createLazyComponent(() => import('../editor/SaveDialog'), 'SaveDialog');

function InspectionCount({ versionId }: { versionId: string }): string {
  const count = useRecordList('inspections', createInspectionCountQuery(versionId)).data
    ?.totalCount;
  return count === undefined ? '…' : groupDigits(String(count));
}

interface VersionTableProps {
  template: Template;
  versions: TemplateVersion[];
  selectedVersion: TemplateVersion;
  users: User[];
}

export function VersionTable({
  template,
  versions,
  selectedVersion,
  users,
}: VersionTableProps): ReactElement {
  const { timeZone } = useSession().settings;
  const canEdit = useCanWrite('templates', 'update');
  const [, setSearchParams] = useSearchParams();
  const bmpTypes = useBmpTypes();
  const [restoreDraft, setRestoreDraft] = useState<TemplateDraft | null>(null);
  return (
    <div className="relative max-h-96 overflow-auto">
      <table aria-label="Versions" className="data-table text-left">
        <thead className="sticky top-0">
          <tr>
            <th>Version</th>
            <th>Saved by</th>
            <th className="text-right">Inspections</th>
            <th>
              <span className="sr-only">Actions</span>
            </th>
          </tr>
        </thead>
        <tbody>
          {versions.map((version) => (
            <tr
              key={version.id}
              className={clsx('align-top', version === selectedVersion && 'bg-input')}
            >
              <td
                className={clsx(
                  'border-l-4',
                  version === selectedVersion ? 'border-l-primary' : 'border-l-transparent',
                )}
              >
                <Link
                  to={`?version=${version.version}`}
                  replace
                  preventScrollReset
                  aria-current={version === selectedVersion}
                  className="link whitespace-nowrap"
                >
                  Version {version.version}
                </Link>
                <div className="whitespace-pre-line text-caption text-secondary">
                  {version.note}
                </div>
              </td>
              <td>
                {getAuthorName(version, users)}
                <div className="text-caption text-secondary xl:whitespace-nowrap">
                  {formatTimestamp(version.createdAt, timeZone)}
                </div>
              </td>
              <td className="text-right tabular-nums">
                <InspectionCount versionId={version.id} />
              </td>
              <td className="text-right">
                {version === versions[0] && <Badge tone="info">Current</Badge>}
                {canEdit && !hasSameContent(template, version) && (
                  <Button
                    size="small"
                    aria-label={`Restore version ${version.version}`}
                    onClick={() => setRestoreDraft(createRestoreDraft(template, version, bmpTypes))}
                  >
                    Restore
                  </Button>
                )}
              </td>
            </tr>
          ))}
        </tbody>
      </table>
      {restoreDraft && (
        <LazyBoundary>
          <SaveDialog
            template={template}
            draft={restoreDraft}
            onSaved={() => setSearchParams({}, { replace: true })}
            onClose={() => setRestoreDraft(null)}
          />
        </LazyBoundary>
      )}
    </div>
  );
}
