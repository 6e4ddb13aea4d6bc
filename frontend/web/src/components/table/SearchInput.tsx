import { useState } from 'react';
import type { ReactElement } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import { useDebouncedCallback } from 'use-debounce';
import { SEARCH_DELAY_MS } from '../data/search';

interface SearchInputProps {
  label: string;
  value: string;
  /** Debounced. */
  onChange: (text: string) => void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps): ReactElement {
  // `value` lags behind the keyboard, so the input shows its own text while it is being edited.
  const [typedText, setTypedText] = useState<string | null>(null);
  const reportChange = useDebouncedCallback(onChange, SEARCH_DELAY_MS);
  return (
    <div className="relative min-w-44 max-w-xs flex-1">
      <IoSearchOutline
        aria-hidden
        size={16}
        className="pointer-events-none absolute left-3 top-3 text-secondary"
      />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        value={typedText ?? value}
        className="control pl-9"
        onChange={(event) => {
          setTypedText(event.target.value);
          reportChange(event.target.value);
        }}
        onBlur={() => {
          reportChange.flush();
          setTypedText(null);
        }}
      />
    </div>
  );
}
