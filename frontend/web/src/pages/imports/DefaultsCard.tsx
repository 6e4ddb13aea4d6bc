import { getImportDefinition } from '@siltline/domain/imports';
import type { ImportField } from '@siltline/domain/imports';
import { createEnumOptions } from '@siltline/domain/text';
import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  Card,
  Checkbox,
  FieldFrame,
  RecordFormDialog,
  RecordPicker,
  Select,
  TextField,
} from '../../components';
import { setEntry } from './draft';
import type { DraftProps } from './draft';

function DefaultField({
  draft: { options },
  field,
  onOptionsChange,
}: DraftProps & { field: ImportField }): ReactElement {
  const { name, label, lookup, choices = [] } = field;
  const [newProjectName, setNewProjectName] = useState<string | null>(null);
  const value = (options.defaultValues[name] as string | undefined) ?? null;
  const setValue = (nextValue: string | null): void =>
    onOptionsChange({ defaultValues: setEntry(options.defaultValues, name, nextValue) });
  const isRequired = field.isRequired && !options.columnMappings[name];
  return (
    <>
      <FieldFrame
        name={name}
        label={label}
        isOptional={!isRequired}
        hint={isRequired && 'Needed, because the file has no column for it.'}
      >
        {(controlProps) =>
          lookup ? (
            <RecordPicker
              resource={lookup.resource}
              label={label}
              value={value}
              inputProps={controlProps}
              onChange={setValue}
              onCreate={lookup.resource === 'projects' ? setNewProjectName : undefined}
            />
          ) : (
            <Select
              {...controlProps}
              value={value ?? ''}
              blankLabel={field.emptyLabel ?? 'None'}
              options={createEnumOptions(choices)}
              onChange={(event) => setValue(event.target.value)}
            />
          )
        }
      </FieldFrame>
      {newProjectName !== null && (
        <RecordFormDialog
          resource="projects"
          initialValues={{ name: newProjectName, ...lookup?.createValues?.(newProjectName) }}
          onSaved={(project) => setValue(project.id)}
          onClose={() => setNewProjectName(null)}
        >
          <TextField name="name" label="Project name" />
          <TextField
            name="permitNo"
            label="Permit number"
            hint="Any text that no other project uses."
          />
        </RecordFormDialog>
      )}
    </>
  );
}

export function DefaultsCard({ draft, onOptionsChange }: DraftProps): ReactElement {
  const { resource, clearEmptyFields } = draft.options;
  const fields = getImportDefinition(resource).fields.filter(
    ({ choices, lookup }) => choices ?? (lookup && lookup.resource !== resource),
  );
  return (
    <Card
      title="Missing values"
      description="Where a cell is empty or a column is missing, an existing record keeps its value."
    >
      {fields.length > 0 && (
        <fieldset className="mb-4 grid gap-4 sm:grid-cols-2 lg:grid-cols-3">
          <legend className="mb-3">Fill any field that is still empty with:</legend>
          {fields.map((field) => (
            <DefaultField
              key={field.name}
              draft={draft}
              field={field}
              onOptionsChange={onOptionsChange}
            />
          ))}
        </fieldset>
      )}
      <Checkbox
        isChecked={clearEmptyFields}
        onChange={(isChecked) => onOptionsChange({ clearEmptyFields: isChecked })}
      >
        Let an empty cell erase the value of an existing record
      </Checkbox>
    </Card>
  );
}
