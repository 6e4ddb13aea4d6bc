import { useState } from 'react';
import type { ReactElement } from 'react';
import { Badge, Select } from '../../components';
import type { SelectOption } from '../../components';
import { setEntry } from './draft';
import type { ValueMappingProps } from './ValueMappingCard';

interface ValueMappingTableProps extends ValueMappingProps {
  options: SelectOption[];
  /** Returns the value of the option that `text` names. */
  findMatch: (text: string) => string | undefined;
}

function describeUnmatchedValue({ field }: ValueMappingProps): string {
  if (field.lookup?.storesKey) return 'Saved without loads';
  return field.choices || field.isRequired ? 'Its rows are rejected' : 'Left blank';
}

function ValueMappingRow({
  text,
  ...props
}: ValueMappingTableProps & { text: string }): ReactElement {
  const { draft, field, options, findMatch, onOptionsChange } = props;
  const { valueMappings, createMissing } = draft.options;
  // A half-typed new name may equal an existing one, which must not remove the input.
  const [isTyping, setIsTyping] = useState(false);
  const mappings = valueMappings[field.name] ?? {};
  const mappedText = Object.hasOwn(mappings, text) ? String(mappings[text]) : '';
  const match = isTyping ? undefined : findMatch(mappedText || text);
  const createsMissing = createMissing.includes(field.name);
  const blankLabel = createsMissing ? 'Add as new, named…' : 'No match';

  function mapText(value: string): void {
    onOptionsChange({
      valueMappings: { ...valueMappings, [field.name]: setEntry(mappings, text, value) },
    });
  }

  return (
    <tr>
      <th scope="row" className="font-medium">
        {text}
      </th>
      <td className="py-1.5">
        <Select
          aria-label={`${field.label} for ${text}`}
          value={match ?? ''}
          blankLabel={findMatch(text) ? undefined : blankLabel}
          options={options}
          onChange={(event) => mapText(event.target.value)}
        />
      </td>
      <td className="py-1.5">
        {!match && createsMissing && (
          <input
            aria-label={`New name for ${text}`}
            className="control"
            placeholder={text}
            value={mappedText}
            onChange={(event) => mapText(event.target.value)}
            onFocus={() => setIsTyping(true)}
            onBlur={() => setIsTyping(false)}
          />
        )}
        {!match && !createsMissing && <Badge tone="warning">{describeUnmatchedValue(props)}</Badge>}
        {match && <Badge tone="success">Matched</Badge>}
      </td>
    </tr>
  );
}

export function ValueMappingTable(props: ValueMappingTableProps): ReactElement {
  const { distinctValues, hasMoreValues } = props.column;
  const texts = [...distinctValues].sort(new Intl.Collator('en', { numeric: true }).compare);
  return (
    <>
      <table className="data-table table-fixed text-left">
        <thead>
          <tr>
            <th>In your file</th>
            <th>In Siltline</th>
            <th>Result</th>
          </tr>
        </thead>
        <tbody>
          {texts.map((text) => (
            <ValueMappingRow key={text} text={text} {...props} />
          ))}
        </tbody>
      </table>
      {hasMoreValues && (
        <p className="border-t px-card py-3 text-secondary">
          Only the first {texts.length} different values are listed. Check that this is the right
          column.
        </p>
      )}
    </>
  );
}
