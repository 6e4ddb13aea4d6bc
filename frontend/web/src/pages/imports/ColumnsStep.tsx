import { findFileFormat, getImportDefinition } from '@siltline/domain/imports';
import type { ImportField, SourceOptions } from '@siltline/domain/imports';
import { formatList } from '@siltline/domain/text';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Button, Card, Select } from '../../components';
import { AreaUnitField } from './AreaUnitField';
import { setEntry } from './draft';
import type { DraftProps } from './draft';
import { SourceCard } from './SourceCard';
import { StepActions } from './StepActions';
import type { StepNavigationProps } from './StepActions';

const SAMPLE_VALUE_COUNT = 3;

interface ColumnRowProps extends DraftProps {
  field: ImportField;
  showsErrors: boolean;
}

function ColumnRow({
  draft: { analysis, options },
  field,
  showsErrors,
  onOptionsChange,
}: ColumnRowProps): ReactElement {
  const column = analysis.columns.find(
    ({ header }) => header === options.columnMappings[field.name],
  );

  function selectColumn(header: string): void {
    onOptionsChange({
      columnMappings: setEntry(options.columnMappings, field.name, header),
      valueMappings: setEntry(options.valueMappings, field.name, null),
      ...(field.kind === 'area' && { areaUnit: undefined }),
    });
  }

  return (
    <tr className="align-baseline">
      <th scope="row" className="font-medium">
        {field.label}
      </th>
      <td className="py-1.5">
        <Select
          aria-label={`Column for ${field.label}`}
          value={column?.header ?? ''}
          blankLabel="—"
          options={analysis.columns.map(({ header }) => ({ value: header, label: header }))}
          onChange={(event) => selectColumn(event.target.value)}
        />
        {column && field.kind === 'area' && (
          <AreaUnitField
            header={column.header}
            value={options.areaUnit}
            showsError={showsErrors}
            onChange={(areaUnit) => onOptionsChange({ areaUnit })}
          />
        )}
      </td>
      <td className="truncate text-secondary">
        {column &&
          (column.distinctValues.slice(0, SAMPLE_VALUE_COUNT).join(' · ') || 'Every cell is empty')}
      </td>
    </tr>
  );
}

interface ColumnsStepProps extends DraftProps, StepNavigationProps {
  isReading: boolean;
  onSourceChange: (source: SourceOptions) => void;
}

export function ColumnsStep({
  draft,
  isReading,
  onSourceChange,
  onOptionsChange,
  onBack,
  onNext,
}: ColumnsStepProps): ReactElement {
  const { analysis, options } = draft;
  // A layer's geometry is always imported.
  const fields = getImportDefinition(options.resource).fields.filter(
    ({ kind }) => kind !== 'geometry' || findFileFormat(draft.file.name) !== 'geojson',
  );
  const fieldsetRef = useRef<HTMLFieldSetElement>(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const mappedHeaders = Object.values(options.columnMappings);
  const unusedHeaders = analysis.columns
    .map(({ header }) => header)
    .filter((header) => !mappedHeaders.includes(header));

  function submitStep(): void {
    const unitSelect = fieldsetRef.current?.elements.namedItem('areaUnit');
    if (options.areaUnit || !(unitSelect instanceof HTMLElement)) return onNext();
    setShowsErrors(true);
    unitSelect.focus();
    unitSelect.scrollIntoView({ block: 'center' });
  }

  return (
    <fieldset ref={fieldsetRef} disabled={isReading} className="min-w-0 space-y-4">
      <SourceCard draft={draft} onSourceChange={onSourceChange} />
      <Card
        isFlush
        title="Columns"
        description="Check the suggestions. Leave a field blank when the file does not have it."
      >
        <table className="data-table table-fixed text-left">
          <thead>
            <tr>
              <th className="w-1/4">Siltline field</th>
              <th className="w-1/3">Column in your file</th>
              <th>Examples</th>
            </tr>
          </thead>
          <tbody>
            {fields.map((field) => (
              <ColumnRow
                key={field.name}
                draft={draft}
                field={field}
                showsErrors={showsErrors}
                onOptionsChange={onOptionsChange}
              />
            ))}
          </tbody>
        </table>
        {unusedHeaders.length > 0 && (
          <p className="border-t px-card py-3 text-caption text-secondary">
            Not imported: {formatList(unusedHeaders, 20)}.
          </p>
        )}
      </Card>
      <StepActions onBack={onBack}>
        {mappedHeaders.length === 0 && (
          <span className="text-secondary">Choose at least one column.</span>
        )}
        <Button
          variant="primary"
          isLoading={isReading}
          disabled={mappedHeaders.length === 0}
          onClick={submitStep}
        >
          Continue
        </Button>
      </StepActions>
    </fieldset>
  );
}
