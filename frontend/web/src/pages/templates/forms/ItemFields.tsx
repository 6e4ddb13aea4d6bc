import { DEFAULT_DAYS_TO_FIX } from '@siltline/domain/checklists';
import type { AnswerType } from '@siltline/domain/schemas';
import {
  TEMPLATE_FIELDS,
  findItem,
  listConditionAnswers,
  listConditionSources,
} from '@siltline/domain/templates';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  CheckboxField,
  FieldGrid,
  NumberField,
  SelectField,
  TextAreaField,
  TextField,
} from '../../../components';
import { useEditor } from '../editor/editor-context';
import { OptionFields } from './OptionFields';
import { SectionSelectField } from './OutlineFields';

function ConditionFields(): ReactElement {
  const { content } = useEditor();
  const [key, sectionKey, sourceKey] = useWatch({
    name: ['key', 'sectionKey', 'condition.itemKey'],
  });
  return (
    <>
      <SelectField
        {...TEMPLATE_FIELDS.condition}
        options={listConditionSources(content, { key, sectionKey, sourceKey })}
        blankLabel="Always ask"
      />
      {sourceKey && (
        <SelectField
          {...TEMPLATE_FIELDS.conditionAnswer}
          options={listConditionAnswers(findItem(content, sourceKey))}
          blankLabel="Choose…"
        />
      )}
    </>
  );
}

function FailureFields(): ReactElement {
  return (
    <fieldset className="space-y-3 rounded-xl border px-4 pb-4">
      <legend className="-ml-1 px-1 font-semibold">On Fail</legend>
      <CheckboxField {...TEMPLATE_FIELDS.critical} className="!mt-1" />
      <div className="flex flex-wrap gap-x-6">
        <CheckboxField {...TEMPLATE_FIELDS.requiresPhotoOnFail} />
        <CheckboxField {...TEMPLATE_FIELDS.requiresNoteOnFail} />
      </div>
      <div className="grid grid-cols-[1fr_9rem] gap-4">
        <TextAreaField {...TEMPLATE_FIELDS.correctiveAction} rows={2} />
        <NumberField {...TEMPLATE_FIELDS.daysToFix} placeholder={String(DEFAULT_DAYS_TO_FIX)} />
      </div>
    </fieldset>
  );
}

export function ItemFields(): ReactElement {
  const answerType: AnswerType = useWatch({ name: 'answerType' });
  return (
    <div className="grid gap-x-8 gap-y-4 md:grid-cols-2">
      <div className="min-w-0 space-y-4">
        <TextAreaField {...TEMPLATE_FIELDS.text} rows={2} />
        <TextAreaField {...TEMPLATE_FIELDS.guidance} />
        <FieldGrid>
          <TextField {...TEMPLATE_FIELDS.regulationReference} />
          <SectionSelectField />
        </FieldGrid>
        <ConditionFields />
      </div>
      <div className="min-w-0 space-y-4">
        <div className="flex items-end gap-6">
          <SelectField {...TEMPLATE_FIELDS.answerType} className="flex-1" />
          <CheckboxField {...TEMPLATE_FIELDS.allowsNotApplicable} className="pb-2" />
        </div>
        {answerType === 'number' && (
          <div className="grid grid-cols-3 gap-3">
            <TextField {...TEMPLATE_FIELDS.unit} />
            <NumberField {...TEMPLATE_FIELDS.minimum} />
            <NumberField {...TEMPLATE_FIELDS.maximum} />
          </div>
        )}
        {answerType === 'choice' && <OptionFields />}
        {answerType !== 'text' && <FailureFields />}
      </div>
    </div>
  );
}
