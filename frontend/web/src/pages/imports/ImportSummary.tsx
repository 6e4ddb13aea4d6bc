import { getImportDefinition } from '@siltline/domain/imports';
import type { ImportResource, ImportResult } from '@siltline/domain/imports';
import { getMetadata } from '@siltline/domain/resources';
import type { ResourceName } from '@siltline/domain/schemas';
import { formatCount, formatFieldName, formatList, groupDigits } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { Card, Notice } from '../../components';

const FOLLOW_UPS: Partial<Record<ResourceName, string>> = {
  'bmp-types':
    'Loads stay unknown until removal efficiencies are entered, and a BMP is not flagged as overdue until it or its type has a maintenance interval.',
  'loading-rates': 'Loads stay unknown until pounds per acre are entered.',
};

function describeOutliers(rowNumbers: number[]): string {
  const rowList = formatList(rowNumbers.map(String));
  return rowNumbers.length === 1
    ? `Check the position in row ${rowList}. It is over 100 miles from the rest.`
    : `Check the positions in rows ${rowList}. They are over 100 miles from the rest.`;
}

function Figure({
  label,
  value,
  note,
}: {
  label: string;
  value: number;
  note?: string;
}): ReactElement {
  return (
    <div className="min-w-28 flex-1">
      <dt className="text-caption font-medium text-secondary">{label}</dt>
      <dd className="text-title tabular-nums">{groupDigits(String(value))}</dd>
      {note && <dd className="text-caption text-secondary">{note}</dd>}
    </div>
  );
}

interface ImportSummaryProps {
  title: string;
  resource: ImportResource;
  result: ImportResult;
}

export function ImportSummary({ title, resource, result }: ImportSummaryProps): ReactElement {
  const { area, outlierRowNumbers, createdValues } = result;
  const updatedFields = Object.entries(result.updatedFieldCounts).map(
    ([field, count]) => `${formatFieldName(field)} (${groupDigits(String(count))})`,
  );
  return (
    <Card title={title}>
      <dl className="flex flex-wrap gap-4">
        <Figure label="New" value={result.createdCount} />
        <Figure label="Updated" value={result.updatedCount} />
        <Figure label="Unchanged" value={result.unchangedCount} />
        <Figure label="Rejected" value={result.rejectedCount} />
        {area && (
          <Figure
            label="Total acres"
            // Three decimals can be misread as a thousands group.
            value={Number(area.totalAcres.toFixed(2))}
            note={`in ${formatCount(area.rowCount, 'row')} with an area`}
          />
        )}
      </dl>
      {updatedFields.length > 0 && (
        <Notice className="mt-3">
          Changed in existing records: {formatList(updatedFields, 20)}.
        </Notice>
      )}
      {getImportDefinition(resource).fields.map(({ name, lookup }) => {
        const names = createdValues[name];
        if (!names || !lookup) return null;
        return (
          <Notice key={name} className="mt-3">
            {formatCount(names.length, `new ${getMetadata(lookup.resource).label}`)}:{' '}
            {formatList(names, 5)}. {FOLLOW_UPS[lookup.resource]}
          </Notice>
        );
      })}
      {outlierRowNumbers.length > 0 && (
        <Notice tone="warning" className="mt-3">
          {describeOutliers(outlierRowNumbers)}
        </Notice>
      )}
    </Card>
  );
}
