import type { TemplateVersion } from '@siltline/domain/schemas';
import { compareVersions, summarizeChanges } from '@siltline/domain/templates';
import type { ReactElement } from 'react';
import { useSearchParams } from 'react-router';
import { Card, Select } from '../../../components';
import { useBmpTypes } from '../BmpTypesProvider';
import { ChangeList } from './ChangeList';

interface ComparisonCardProps {
  versions: TemplateVersion[];
  version: TemplateVersion;
}

export function ComparisonCard({ versions, version }: ComparisonCardProps): ReactElement | null {
  const [searchParams, setSearchParams] = useSearchParams();
  const comparison = compareVersions(versions, version, searchParams.get('compare'), useBmpTypes());
  if (!comparison) return null;

  function selectOtherVersion(compare: string): void {
    setSearchParams(
      { version: String(version.version), compare },
      { replace: true, preventScrollReset: true },
    );
  }

  return (
    <Card
      title={comparison.title}
      description={summarizeChanges(comparison.changes)}
      actions={
        <label className="flex items-center gap-2">
          <span className="text-caption font-semibold">Compare with</span>
          <Select
            options={comparison.options}
            value={comparison.otherNumber}
            onChange={(event) => selectOtherVersion(event.target.value)}
          />
        </label>
      }
    >
      <ChangeList changes={comparison.changes} />
    </Card>
  );
}
