import type { CalendarDate } from '@siltline/domain/dates';
import { createDateSchema } from '@siltline/domain/schemas';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { FieldFrame } from '../../components';

const dateSchema = createDateSchema('Enter a date.');

interface DateControlProps {
  name: string;
  label: string;
  value: CalendarDate;
  errorMessage?: string;
  onChange: (date: CalendarDate) => void;
}

/** Reports only valid dates: while a year is typed, the input passes through 0002, 0020 and 0202. */
export function DateControl({ value, onChange, ...frameProps }: DateControlProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);

  function updateText(text: string): void {
    setTypedText(text);
    if (dateSchema.safeParse(text).success) onChange(text);
  }

  return (
    <FieldFrame className="w-40" {...frameProps}>
      {(controlProps) => (
        <input
          {...controlProps}
          type="date"
          max="9999-12-31"
          className="control h-10"
          value={typedText ?? value}
          onChange={(event) => updateText(event.target.value)}
          onBlur={() => setTypedText(null)}
        />
      )}
    </FieldFrame>
  );
}
