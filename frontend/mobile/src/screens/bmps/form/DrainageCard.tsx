import { BMP_FIELD_HINTS, explainDraftLoads } from '@siltline/domain/bmps';
import { formatLoad } from '@siltline/domain/loads';
import type { ReactElement, ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button, Card, Notice, NumberField } from '../../../components';
import { PollutantFigures } from '../../load-factors/PollutantFigures';
import { useLoadFactors } from '../../load-factors/use-load-factors';
import { LandUseField } from './LandUseField';

/** Shows the loads above their inputs, `children`, where the keyboard does not cover them. */
function EstimatedLoads({ children }: { children: ReactNode }): ReactElement {
  const [bmpTypeId, drainageAcres, landUse, additionalLandUses] = useWatch({
    name: ['bmpTypeId', 'drainageAcres', 'landUse', 'additionalLandUses'],
  });
  const { lines, missingInputs } = explainDraftLoads(
    { bmpTypeId, drainageAcres, landUse, additionalLandUses },
    useLoadFactors(),
  );
  return (
    <>
      <PollutantFigures
        caption="Estimated loads, lb/yr"
        formatValue={({ label }) =>
          formatLoad(lines.find((line) => line.label === label)?.loadLb ?? null)
        }
      />
      {children}
      {missingInputs.length > 0 && <Notice tone="neutral" message={missingInputs.join('\n')} />}
    </>
  );
}

export function DrainageCard(): ReactElement {
  const { fields, append, remove } = useFieldArray({ name: 'additionalLandUses' });
  return (
    <Card title="Drainage">
      <EstimatedLoads>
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
      </EstimatedLoads>
      <Button
        variant="secondary"
        icon="add-outline"
        label="Add another land use"
        onPress={() => append({ landUse: '', acres: '' }, { shouldFocus: false })}
      />
    </Card>
  );
}
