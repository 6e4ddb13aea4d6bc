import { getInitials } from '@siltline/domain/contacts';
import type { ReactElement } from 'react';

export function Avatar({ name }: { name: string }): ReactElement {
  return (
    <span
      aria-hidden
      className="flex size-8 shrink-0 items-center justify-center rounded-full bg-primary-tint text-xs font-bold text-primary-pressed"
    >
      {getInitials(name)}
    </span>
  );
}
