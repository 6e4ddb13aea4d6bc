import { ROLES } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { EnumField, TextField } from '../../components';

export function UserFields(): ReactElement {
  return (
    <>
      <TextField name="displayName" label="Name" />
      <EnumField
        name="role"
        label="Role"
        values={ROLES}
        hint="Inspectors do field work. Plan reviewers also manage projects, plans, fees and bonds. Administrators manage everything."
      />
    </>
  );
}
