import { AREA_UNITS, findHeaderUnit } from '@siltline/domain/imports';
import type { AreaUnit } from '@siltline/domain/imports';
import { createEnumOptions, formatEnumValue } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { FieldFrame, Select } from '../../components';

interface AreaUnitFieldProps {
  header: string;
  value: AreaUnit | undefined;
  showsError: boolean;
  onChange: (unit: AreaUnit) => void;
}

/** Starts empty even when the header names a unit: square feet read as acres inflate every load. */
export function AreaUnitField({
  header,
  value,
  showsError,
  onChange,
}: AreaUnitFieldProps): ReactElement {
  const headerUnit = findHeaderUnit(header);
  const headerHint =
    headerUnit && `The column's name says ${formatEnumValue(headerUnit).toLowerCase()}.`;
  const missingMessage = showsError ? 'Choose the unit of this column.' : undefined;
  const mismatchMessage = value === headerUnit ? undefined : headerHint;
  return (
    <FieldFrame
      name="areaUnit"
      label="Area unit"
      className="mt-2"
      hint={headerHint}
      errorMessage={value ? mismatchMessage : missingMessage}
    >
      {(controlProps) => (
        <Select
          {...controlProps}
          name="areaUnit"
          value={value ?? ''}
          blankLabel={value ? undefined : 'Choose…'}
          options={createEnumOptions(AREA_UNITS)}
          onChange={(event) => onChange(event.target.value as AreaUnit)}
        />
      )}
    </FieldFrame>
  );
}
