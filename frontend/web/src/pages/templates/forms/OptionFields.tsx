import { BLANK_OPTION } from '@siltline/domain/templates';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { IoAddOutline, IoArrowUpOutline, IoTrashOutline } from 'react-icons/io5';
import { Button, CheckboxField, IconButton, TextField } from '../../../components';

export function OptionFields(): ReactElement {
  const { fields, append, move, remove } = useFieldArray({ name: 'options' });
  return (
    <div className="space-y-2">
      {fields.map(({ id }, index) => (
        <div key={id} className="flex items-start gap-3">
          <TextField
            name={`options.${index}.label`}
            label={`Option ${index + 1}`}
            className="flex-1"
          />
          <div className="mt-6 flex h-9 items-center">
            <CheckboxField name={`options.${index}.fails`} label="Fails" className="mr-2" />
            <IconButton
              icon={IoArrowUpOutline}
              label={`Move option ${index + 1} up`}
              disabled={index === 0}
              onClick={() => move(index, index - 1)}
            />
            <IconButton
              icon={IoTrashOutline}
              label={`Remove option ${index + 1}`}
              onClick={() => remove(index)}
            />
          </div>
        </div>
      ))}
      <Button variant="ghost" size="small" icon={IoAddOutline} onClick={() => append(BLANK_OPTION)}>
        Add option
      </Button>
    </div>
  );
}
