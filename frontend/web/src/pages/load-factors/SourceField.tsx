import type { ReactElement } from 'react';
import { TextAreaField } from '../../components';

export function SourceField(): ReactElement {
  return (
    <TextAreaField
      name="source"
      label="Source"
      hint="Where the figures come from."
      rows={2}
      isOptional
    />
  );
}
