import clsx from 'clsx';
import { useCombobox } from 'downshift';
import { useId } from 'react';
import type { ComponentProps, ReactElement } from 'react';
import { IoCloseOutline, IoSearchOutline } from 'react-icons/io5';
import { IconButton } from './Button';

export interface ComboboxOption {
  id: string;
  label: string;
  description?: string;
}

interface ComboboxProps<Option> {
  label: string;
  options: Option[];
  /** Shown under the options: that the search is running, failed or found nothing. */
  statusText?: string;
  inputValue: string;
  inputProps?: ComponentProps<'input'>;
  onInputChange: (text: string) => void;
  onOpenChange?: (isOpen: boolean) => void;
  onSelect: (option: Option) => void;
  onClear?: () => void;
}

/** A search box with a list of options. The caller holds the text and the selection. */
export function Combobox<Option extends ComboboxOption>({
  label,
  options,
  statusText,
  inputValue,
  inputProps,
  onInputChange,
  onOpenChange,
  onSelect,
  onClear,
}: ComboboxProps<Option>): ReactElement {
  const { isOpen, highlightedIndex, getInputProps, getMenuProps, getItemProps } =
    useCombobox<Option>({
      items: options,
      inputId: inputProps?.id,
      inputValue,
      selectedItem: null,
      defaultHighlightedIndex: 0,
      itemToString: (option) => option?.label ?? '',
      onSelectedItemChange: ({ selectedItem }) => selectedItem && onSelect(selectedItem),
      onIsOpenChange: (changes) => onOpenChange?.(changes.isOpen),
      // Leaving the field must not select whichever option is highlighted.
      stateReducer: (_state, { type, changes }) =>
        type === useCombobox.stateChangeTypes.InputBlur
          ? { ...changes, selectedItem: null }
          : changes,
    });
  const anchorName = `--${useId()}`;

  return (
    <div style={{ anchorName }} className="relative">
      <IoSearchOutline
        aria-hidden
        size={16}
        className="pointer-events-none absolute left-3 top-3 text-secondary"
      />
      <input
        {...getInputProps({
          ...inputProps,
          'aria-label': label,
          'aria-labelledby': undefined,
          onChange: (event) => onInputChange((event.target as HTMLInputElement).value),
          onFocus: (event) => event.currentTarget.select(),
          onKeyDown: (event) => {
            // With the list closed, Escape belongs to the surrounding dialog.
            if (event.key === 'Escape' && !isOpen)
              Object.assign(event.nativeEvent, { preventDownshiftDefault: true });
          },
        })}
        className="control truncate px-9"
      />
      {onClear && (
        <IconButton
          icon={IoCloseOutline}
          label="Clear"
          tabIndex={-1}
          className="absolute right-1 top-1"
          onClick={onClear}
        />
      )}
      <div style={{ positionAnchor: anchorName }} hidden={!isOpen} className="anchored-menu">
        <ul
          {...getMenuProps({ 'aria-label': 'Matches' })}
          hidden={options.length === 0}
          className="max-h-72 overflow-y-auto"
        >
          {isOpen &&
            options.map((option, index) => (
              <li
                key={option.id}
                {...getItemProps({ item: option, index })}
                className={clsx(
                  'cursor-pointer rounded-lg px-3 py-1.5',
                  index === highlightedIndex && 'bg-primary-tint',
                )}
              >
                <div className="line-clamp-2 font-medium">{option.label}</div>
                <div className="truncate text-caption text-secondary">{option.description}</div>
              </li>
            ))}
        </ul>
        {isOpen && statusText && (
          <p role="status" className="px-3 py-2 text-caption text-secondary">
            {statusText}
          </p>
        )}
      </div>
    </div>
  );
}
