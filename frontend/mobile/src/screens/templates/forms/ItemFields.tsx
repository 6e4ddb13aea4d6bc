import { DEFAULT_DAYS_TO_FIX } from '@siltline/domain/checklists';
import type { AnswerType, TemplateContent } from '@siltline/domain/schemas';
import {
  TEMPLATE_FIELDS,
  findItem,
  listConditionAnswers,
  listConditionSources,
} from '@siltline/domain/templates';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, NumberField, SelectField, SwitchField, TextField } from '../../../components';
import { OptionFields } from './OptionFields';
import { SectionSelectField } from './OutlineFields';

function ConditionFields({ content }: { content: TemplateContent }): ReactElement {
  const [key, sectionKey, sourceKey] = useWatch({
    name: ['key', 'sectionKey', 'condition.itemKey'],
  });
  return (
    <Card title="When to ask">
      <SelectField
        {...TEMPLATE_FIELDS.condition}
        options={listConditionSources(content, { key, sectionKey, sourceKey })}
        placeholder="Always ask"
      />
      {Boolean(sourceKey) && (
        <SelectField
          {...TEMPLATE_FIELDS.conditionAnswer}
          options={listConditionAnswers(findItem(content, sourceKey))}
        />
      )}
    </Card>
  );
}

export function ItemFields({ content }: { content: TemplateContent }): ReactElement {
  const answerType: AnswerType = useWatch({ name: 'answerType' });
  return (
    <>
      <Card>
        <TextField {...TEMPLATE_FIELDS.text} multiline />
        <SectionSelectField content={content} />
      </Card>
      <Card title="Answer">
        <SelectField {...TEMPLATE_FIELDS.answerType} />
        {answerType === 'number' && (
          <>
            <TextField {...TEMPLATE_FIELDS.unit} autoCapitalize="none" autoCorrect={false} />
            {/* A limit can be negative, and the decimal keypad of iOS has no minus sign. */}
            <NumberField {...TEMPLATE_FIELDS.minimum} keyboardType="numbers-and-punctuation" />
            <NumberField {...TEMPLATE_FIELDS.maximum} keyboardType="numbers-and-punctuation" />
          </>
        )}
        {answerType === 'choice' && <OptionFields />}
        <SwitchField {...TEMPLATE_FIELDS.allowsNotApplicable} />
      </Card>
      {answerType !== 'text' && (
        <Card title="On Fail">
          <SwitchField {...TEMPLATE_FIELDS.critical} />
          <SwitchField {...TEMPLATE_FIELDS.requiresPhotoOnFail} />
          <SwitchField {...TEMPLATE_FIELDS.requiresNoteOnFail} />
          <TextField {...TEMPLATE_FIELDS.correctiveAction} multiline />
          <NumberField
            {...TEMPLATE_FIELDS.daysToFix}
            keyboardType="number-pad"
            placeholder={String(DEFAULT_DAYS_TO_FIX)}
          />
        </Card>
      )}
      <Card title="Help for the inspector">
        <TextField {...TEMPLATE_FIELDS.guidance} multiline />
        <TextField {...TEMPLATE_FIELDS.regulationReference} />
      </Card>
      <ConditionFields content={content} />
    </>
  );
}
