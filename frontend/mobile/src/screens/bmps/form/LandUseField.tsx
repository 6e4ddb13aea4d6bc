import { BMP_FIELD_HINTS, listLandUseOptions } from '@siltline/domain/bmps';
import type { ComponentProps, ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { SelectField } from '../../../components';
import { useLoadFactors } from '../../load-factors/use-load-factors';

export function LandUseField(
  props: Omit<ComponentProps<typeof SelectField>, 'options'>,
): ReactElement {
  const options = listLandUseOptions(useLoadFactors(), useWatch({ name: props.name }));
  return (
    <SelectField
      {...props}
      options={options}
      hint={options.length > 0 ? props.hint : BMP_FIELD_HINTS.noLandUses}
    />
  );
}
