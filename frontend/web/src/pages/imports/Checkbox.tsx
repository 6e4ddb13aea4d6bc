import type { ReactElement, ReactNode } from 'react';

interface CheckboxProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  children: ReactNode;
}

export function Checkbox({ isChecked, onChange, children }: CheckboxProps): ReactElement {
  return (
    <label className="flex w-fit items-start gap-2 py-0.5 font-medium">
      <input
        type="checkbox"
        checked={isChecked}
        className="mt-0.5 size-4 shrink-0 accent-primary"
        onChange={(event) => onChange(event.target.checked)}
      />
      {children}
    </label>
  );
}
