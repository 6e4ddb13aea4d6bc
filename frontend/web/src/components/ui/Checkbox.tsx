import type { ReactElement, ReactNode, Ref } from 'react';

interface CheckboxProps {
  isChecked: boolean;
  ref?: Ref<HTMLInputElement>;
  onChange: (isChecked: boolean) => void;
  children: ReactNode;
}

export function Checkbox({ isChecked, ref, onChange, children }: CheckboxProps): ReactElement {
  return (
    <label className="flex w-fit items-start gap-2 py-0.5 font-medium">
      <input
        ref={ref}
        type="checkbox"
        checked={isChecked}
        className="mt-0.5 size-4 shrink-0 accent-primary"
        onChange={(event) => onChange(event.target.checked)}
      />
      {children}
    </label>
  );
}
