import { BMP_FIELD_HINTS } from '@siltline/domain/bmps';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Button, Card, NumberField } from '../../../components';
import { LandUseField } from './LandUseField';

export function DrainageCard(): ReactElement {
  const { fields, append, remove } = useFieldArray({ name: 'additionalLandUses' });
  return (
    <Card title="Drainage">
      <LandUseField
        name="landUse"
        label="Land use"
        hint={fields.length > 0 ? BMP_FIELD_HINTS.mainLandUse : undefined}
        isOptional
      />
      <NumberField
        name="drainageAcres"
        label="Drainage area"
        unit="acres"
        hint={BMP_FIELD_HINTS.drainageAcres}
        isOptional
      />
      {fields.map(({ id }, index) => {
        const landUseName = `land use ${index + 2}`;
        return (
          <View key={id} className="gap-3 border-t border-border pt-3">
            <LandUseField
              name={`additionalLandUses.${index}.landUse`}
              label={`Land use ${index + 2}`}
            />
            <NumberField
              name={`additionalLandUses.${index}.acres`}
              label={`Area of ${landUseName}`}
              unit="acres"
            />
            <Button
              variant="danger"
              icon="close-outline"
              label={`Remove ${landUseName}`}
              onPress={() => remove(index)}
            />
          </View>
        );
      })}
      <Button
        variant="secondary"
        icon="add-outline"
        label="Add another land use"
        onPress={() => append({ landUse: '', acres: '' }, { shouldFocus: false })}
      />
    </Card>
  );
}
