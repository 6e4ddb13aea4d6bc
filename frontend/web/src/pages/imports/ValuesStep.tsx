import { getImportDefinition } from '@siltline/domain/imports';
import type { ReactElement } from 'react';
import { Button } from '../../components';
import { DefaultsCard } from './DefaultsCard';
import type { DraftProps } from './draft';
import { StepActions } from './StepActions';
import type { StepNavigationProps } from './StepActions';
import { ValueMappingCard } from './ValueMappingCard';

export function ValuesStep({
  onBack,
  onNext,
  ...draftProps
}: DraftProps & StepNavigationProps): ReactElement {
  const { analysis, options } = draftProps.draft;
  const fields = getImportDefinition(options.resource).fields.filter(
    ({ choices, lookup }) => choices ?? lookup?.createValues,
  );
  return (
    <>
      <DefaultsCard {...draftProps} />
      {fields.map((field) => {
        const column = analysis.columns.find(
          ({ header }) => header === options.columnMappings[field.name],
        );
        if (!column?.distinctValues.length) return null;
        return <ValueMappingCard key={field.name} field={field} column={column} {...draftProps} />;
      })}
      <StepActions onBack={onBack}>
        <Button variant="primary" onClick={onNext}>
          Preview
        </Button>
      </StepActions>
    </>
  );
}
