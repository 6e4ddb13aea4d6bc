import { MAX_VISIT_BMP_COUNT } from '@siltline/domain/schemas';
import { formatCount } from '@siltline/domain/text';
import { useEffect, useMemo } from 'react';
import type { ReactElement } from 'react';
import { Button, RecordListInput, useFormField } from '../../../components';
import { useRecord, useRecords } from '../../../sync';
import { useProjectBmpChoices } from '../use-project-bmp-choices';

const NO_IDS: string[] = [];

interface BmpsFieldProps {
  projectId: string | null;
  isOptional: boolean;
}

export function BmpsField({ projectId, isOptional }: BmpsFieldProps): ReactElement {
  const field = useFormField({ name: 'bmpIds', label: 'BMPs inspected', isOptional }, NO_IDS);
  const { value: selectedIds, onChange } = field;
  const choices = useProjectBmpChoices(projectId);
  const allBmps = useRecords('bmps');
  const bmps = useMemo(() => allBmps.filter(choices.filter), [allBmps, choices]);
  const selectedProjectId = useRecord('bmps', selectedIds[0])?.projectId;
  const canSelectAll = selectedIds.length < bmps.length && bmps.length <= MAX_VISIT_BMP_COUNT;

  useEffect(() => {
    if (selectedProjectId && selectedProjectId !== projectId) onChange([]);
  }, [selectedProjectId, projectId, onChange]);

  if (bmps.length === 0) {
    const placeholder = projectId ? 'This project has no BMPs' : 'Choose a project first';
    return <RecordListInput {...field} {...choices} placeholder={placeholder} disabled />;
  }
  return (
    <>
      <RecordListInput {...field} {...choices} />
      {canSelectAll && (
        <Button
          variant="text"
          icon="checkmark-done-outline"
          label={
            bmps.length === 1
              ? 'Select its only BMP'
              : `Select all ${formatCount(bmps.length, 'BMP')}`
          }
          onPress={() => onChange(bmps.map(({ id }) => id))}
        />
      )}
    </>
  );
}
