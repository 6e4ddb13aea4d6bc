import type { TemplateContent } from '@siltline/domain/schemas';
import {
  STANDARD_CERTIFICATION,
  TEMPLATE_FIELDS,
  listSectionOptions,
} from '@siltline/domain/templates';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import {
  Button,
  Card,
  RecordListField,
  SelectField,
  SwitchField,
  TextField,
} from '../../../components';

export function DetailsFields(): ReactElement {
  const { setValue } = useFormContext();
  const statement: string = useWatch({ name: 'certificationStatement' });
  return (
    <Card>
      <TextField {...TEMPLATE_FIELDS.name} />
      <TextField {...TEMPLATE_FIELDS.certificationStatement} multiline />
      {statement === '' && (
        <Button
          variant="text"
          label="Use a standard statement"
          onPress={() =>
            setValue('certificationStatement', STANDARD_CERTIFICATION, { shouldDirty: true })
          }
        />
      )}
    </Card>
  );
}

export function SectionFields(): ReactElement {
  const repeatsPerBmp: boolean = useWatch({ name: 'repeatsPerBmp' });
  return (
    <Card>
      <TextField {...TEMPLATE_FIELDS.title} />
      <SwitchField {...TEMPLATE_FIELDS.repeatsPerBmp} />
      {repeatsPerBmp && (
        <RecordListField
          {...TEMPLATE_FIELDS.bmpTypeIds}
          resource="bmp-types"
          placeholder="Every type"
        />
      )}
    </Card>
  );
}

export function SectionSelectField({ content }: { content: TemplateContent }): ReactElement | null {
  if (content.sections.length === 0) return null;
  return (
    <SelectField
      {...TEMPLATE_FIELDS.sectionKey}
      options={listSectionOptions(content)}
      placeholder="No section"
    />
  );
}

export function PasteFields({ content }: { content: TemplateContent }): ReactElement {
  return (
    <Card>
      <SectionSelectField content={content} />
      <TextField {...TEMPLATE_FIELDS.lines} multiline />
    </Card>
  );
}
