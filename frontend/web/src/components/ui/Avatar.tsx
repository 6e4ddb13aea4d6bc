import type { ReactElement } from 'react';

export function Avatar({ name }: { name: string }): ReactElement {
  const initials = name
    .split(' ', 2)
    .map(([firstLetter]) => firstLetter)
    .join('');
  return (
    <span
      aria-hidden
      className="flex size-8 shrink-0 items-center justify-center rounded-full bg-primary-tint text-xs font-bold uppercase text-primary-pressed"
    >
      {initials}
    </span>
  );
}
