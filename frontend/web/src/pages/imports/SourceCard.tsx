import { findFileFormat } from '@siltline/domain/imports';
import type { SourceOptions } from '@siltline/domain/imports';
import { formatCount, truncateText } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { Card, FieldFrame, Select } from '../../components';
import type { ImportDraft } from './draft';

const DELIMITER_OPTIONS = [
  { value: ',', label: 'Commas' },
  { value: ';', label: 'Semicolons' },
  { value: '\t', label: 'Tabs' },
  { value: '|', label: 'Vertical bars' },
];

interface SourceCardProps {
  draft: ImportDraft;
  onSourceChange: (source: SourceOptions) => void;
}

export function SourceCard({
  draft: { file, analysis, options },
  onSourceChange,
}: SourceCardProps): ReactElement {
  const { resource, delimiter, sheetName } = options;
  const format = findFileFormat(file.name);
  const size = `${formatCount(analysis.rowCount, 'row')} and ${formatCount(analysis.columns.length, 'column')}`;
  if (format === 'geojson') {
    return (
      <Card title={file.name} description={size}>
        Each feature of the layer is one row, counted from 1. A BMP or project takes its feature's
        point or polygon.
      </Card>
    );
  }
  return (
    <Card title={file.name} description={size}>
      <div className="grid gap-4 sm:grid-cols-3">
        {format === 'xlsx' ? (
          <FieldFrame name="sheetName" label="Sheet">
            {(controlProps) => (
              <Select
                {...controlProps}
                value={sheetName}
                options={analysis.sheetNames.map((name) => ({ value: name, label: name }))}
                onChange={(event) => onSourceChange({ resource, sheetName: event.target.value })}
              />
            )}
          </FieldFrame>
        ) : (
          <FieldFrame name="delimiter" label="Separator">
            {(controlProps) => (
              <Select
                {...controlProps}
                value={delimiter ?? ''}
                blankLabel="Automatic"
                options={DELIMITER_OPTIONS}
                onChange={({ target }) =>
                  onSourceChange({
                    resource,
                    delimiter: (target.value || undefined) as typeof delimiter,
                  })
                }
              />
            )}
          </FieldFrame>
        )}
        <FieldFrame
          name="headerRowNumber"
          label="Row with the column names"
          className="sm:col-span-2"
        >
          {(controlProps) => (
            <Select
              {...controlProps}
              value={analysis.headerRowNumber}
              options={analysis.leadingRows.map(({ rowNumber, text }) => ({
                value: String(rowNumber),
                label: `Row ${rowNumber}: ${truncateText(text, 80)}`,
              }))}
              onChange={({ target }) =>
                onSourceChange({
                  resource,
                  delimiter,
                  sheetName,
                  headerRowNumber: Number(target.value),
                })
              }
            />
          )}
        </FieldFrame>
      </div>
    </Card>
  );
}
