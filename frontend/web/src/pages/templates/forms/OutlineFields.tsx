import {
  STANDARD_CERTIFICATION,
  TEMPLATE_FIELDS,
  listSectionOptions,
} from '@siltline/domain/templates';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import {
  Checkbox,
  Button,
  CheckboxField,
  SelectField,
  TextAreaField,
  TextField,
} from '../../../components';
import { useBmpTypes } from '../BmpTypesProvider';
import { useEditor } from '../editor/editor-context';

export function DetailsFields(): ReactElement {
  const { setValue } = useFormContext();
  const statement: string = useWatch({ name: 'certificationStatement' });
  return (
    <>
      <TextField {...TEMPLATE_FIELDS.name} />
      <TextAreaField {...TEMPLATE_FIELDS.certificationStatement} />
      {statement === '' && (
        <Button
          size="small"
          className="self-start"
          onClick={() =>
            setValue('certificationStatement', STANDARD_CERTIFICATION, { shouldDirty: true })
          }
        >
          Use a standard statement
        </Button>
      )}
    </>
  );
}

function BmpTypesField(): ReactElement {
  const { name, label, hint } = TEMPLATE_FIELDS.bmpTypeIds;
  const { field } = useController({ name });
  const bmpTypes = [...useBmpTypes()].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
  const selectedIds = bmpTypes.map(({ id }) => id).filter((id) => field.value.includes(id));
  return (
    <fieldset>
      <legend className="text-caption font-semibold">{label}</legend>
      <p className="mb-2 text-caption text-secondary">{hint}</p>
      <div className="grid gap-x-4 gap-y-1 sm:grid-cols-2">
        {bmpTypes.map((bmpType) => (
          <Checkbox
            key={bmpType.id}
            isChecked={selectedIds.includes(bmpType.id)}
            onChange={(isChecked) =>
              field.onChange(
                isChecked
                  ? [...selectedIds, bmpType.id]
                  : selectedIds.filter((id) => id !== bmpType.id),
              )
            }
          >
            {bmpType.name}
          </Checkbox>
        ))}
      </div>
    </fieldset>
  );
}

export function SectionFields(): ReactElement {
  const repeatsPerBmp: boolean = useWatch({ name: 'repeatsPerBmp' });
  return (
    <>
      <TextField {...TEMPLATE_FIELDS.title} />
      <CheckboxField {...TEMPLATE_FIELDS.repeatsPerBmp} />
      {repeatsPerBmp && <BmpTypesField />}
    </>
  );
}

export function SectionSelectField(): ReactElement | null {
  const options = listSectionOptions(useEditor().content);
  if (options.length === 0) return null;
  return <SelectField {...TEMPLATE_FIELDS.sectionKey} options={options} blankLabel="No section" />;
}

export function PasteFields(): ReactElement {
  return (
    <>
      <TextAreaField {...TEMPLATE_FIELDS.lines} rows={12} />
      <SectionSelectField />
    </>
  );
}
