import { findChoice, toMatchKey } from '@siltline/domain/imports';
import type { ColumnSummary, ImportField, Lookup } from '@siltline/domain/imports';
import { getMetadata } from '@siltline/domain/resources';
import { getFieldValue } from '@siltline/domain/schemas';
import { createEnumOptions } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { Card, Checkbox, QueryState, useAllRecords, useCanWrite } from '../../components';
import type { DraftProps } from './draft';
import { ValueMappingTable } from './ValueMappingTable';

export interface ValueMappingProps extends DraftProps {
  field: ImportField;
  column: ColumnSummary;
}

type LookupProps = ValueMappingProps & { lookup: Lookup };

function CreateMissingOption({ draft, field, lookup, onOptionsChange }: LookupProps): ReactElement {
  const { label } = getMetadata(lookup.resource);
  const { createMissing } = draft.options;
  if (!useCanWrite(lookup.resource, 'create')) {
    return <p className="text-secondary">Only an administrator can add a {label}.</p>;
  }
  const otherFields = createMissing.filter((name) => name !== field.name);
  return (
    <Checkbox
      isChecked={createMissing.includes(field.name)}
      onChange={(isChecked) =>
        onOptionsChange({ createMissing: isChecked ? [...otherFields, field.name] : otherFields })
      }
    >
      Add a {label} for each value that has no match
    </Checkbox>
  );
}

function LookupTable({ lookup, ...props }: LookupProps): ReactElement {
  return (
    <QueryState query={useAllRecords(lookup.resource)}>
      {(records) => {
        const names = records
          .map((record) => String(getFieldValue(record, lookup.keyFields[0])))
          .sort();
        return (
          <ValueMappingTable
            {...props}
            options={names.map((name) => ({ value: name, label: name }))}
            findMatch={(text) => names.find((name) => toMatchKey(name) === toMatchKey(text))}
          />
        );
      }}
    </QueryState>
  );
}

export function ValueMappingCard(props: ValueMappingProps): ReactElement {
  const { field, column } = props;
  const { lookup, choices = [] } = field;
  // There are too many projects to list, and the server matches them.
  const isListed = lookup?.resource !== 'projects';
  return (
    <Card
      isFlush
      title={`${field.label} values`}
      description={
        isListed
          ? `Match each value in ${column.header} to one of Siltline's.`
          : `Each value in ${column.header} is matched to a permit number or a project name.`
      }
    >
      {lookup ? (
        <>
          <div className="px-card pb-3">
            <CreateMissingOption {...props} lookup={lookup} />
          </div>
          {isListed && <LookupTable {...props} lookup={lookup} />}
        </>
      ) : (
        <ValueMappingTable
          {...props}
          options={createEnumOptions(choices)}
          findMatch={(text) => findChoice(field, text)}
        />
      )}
    </Card>
  );
}
