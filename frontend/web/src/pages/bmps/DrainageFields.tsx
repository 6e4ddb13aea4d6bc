import { BMP_FIELD_HINTS, listLandUseOptions } from '@siltline/domain/bmps';
import type { LoadFactors } from '@siltline/domain/loads';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { IoAddOutline, IoCloseOutline } from 'react-icons/io5';
import { Button, FieldGrid, IconButton, NumberField, SelectField } from '../../components';
import type { FieldProps } from '../../components';

function LandUseField({ factors, ...props }: FieldProps & { factors: LoadFactors }): ReactElement {
  const options = listLandUseOptions(factors, useWatch({ name: props.name }));
  return (
    <SelectField
      {...props}
      options={options}
      hint={options.length > 0 ? props.hint : BMP_FIELD_HINTS.noLandUses}
    />
  );
}

export function DrainageFields({ factors }: { factors: LoadFactors }): ReactElement {
  const { fields, append, remove } = useFieldArray({ name: 'additionalLandUses' });
  return (
    <FieldGrid>
      <LandUseField
        factors={factors}
        name="landUse"
        label="Land use"
        hint={fields.length > 0 && BMP_FIELD_HINTS.mainLandUse}
        isOptional
      />
      <NumberField
        name="drainageAcres"
        label="Drainage area"
        unit="acres"
        hint={BMP_FIELD_HINTS.drainageAcres}
        isOptional
      />
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          <LandUseField
            factors={factors}
            name={`additionalLandUses.${index}.landUse`}
            label={`Land use ${index + 2}`}
          />
          <div className="flex gap-2">
            <NumberField
              name={`additionalLandUses.${index}.acres`}
              label={`Area of land use ${index + 2}`}
              unit="acres"
              className="flex-1"
            />
            <IconButton
              icon={IoCloseOutline}
              label={`Remove land use ${index + 2}`}
              className="mt-[26px]"
              onClick={() => remove(index)}
            />
          </div>
        </Fragment>
      ))}
      <Button
        variant="ghost"
        size="small"
        icon={IoAddOutline}
        className="-ml-3 -mt-2 justify-self-start"
        onClick={() => append({ landUse: '', acres: '' })}
      >
        Add another land use
      </Button>
    </FieldGrid>
  );
}
