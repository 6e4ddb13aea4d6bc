import { BLANK_OPTION } from '@siltline/domain/templates';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Button, IconButton, SwitchField, TextField } from '../../../components';

export function OptionFields(): ReactElement {
  const { fields, append, move, remove } = useFieldArray({ name: 'options' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} className="border-b border-border pb-1">
          <TextField name={`options.${index}.label`} label={`Option ${index + 1}`} />
          <View className="-ml-3 flex-row items-center">
            <IconButton
              label={`Remove option ${index + 1}`}
              icon="trash-outline"
              onPress={() => remove(index)}
            />
            <IconButton
              label={`Move option ${index + 1} up`}
              icon="arrow-up-outline"
              disabled={index === 0}
              onPress={() => move(index, index - 1)}
            />
            <View className="ml-6 flex-1">
              <SwitchField name={`options.${index}.fails`} label={`Option ${index + 1} fails`} />
            </View>
          </View>
        </View>
      ))}
      <Button
        variant="secondary"
        icon="add-outline"
        label="Add option"
        onPress={() => append(BLANK_OPTION, { shouldFocus: false })}
      />
    </>
  );
}
