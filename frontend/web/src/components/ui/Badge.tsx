import { getStatusAppearance } from '@siltline/theme';
import type { Tone } from '@siltline/theme';
import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';

export const TONE_CLASSES: Record<Tone, string> = {
  warning: 'border-warning-border bg-warning-fill text-warning-text',
  info: 'border-info-border bg-info-fill text-info-text',
  active: 'border-active-border bg-active-fill text-active-text',
  success: 'border-success-border bg-success-fill text-success-text',
  error: 'border-error-border bg-error-fill text-error-text',
  neutral: 'border-neutral-border bg-neutral-fill text-neutral-text',
};

export function Badge({
  tone = 'neutral',
  children,
}: {
  tone?: Tone;
  children: ReactNode;
}): ReactElement {
  return (
    <span
      className={clsx(
        'inline-block whitespace-nowrap rounded-full border px-2.5 py-0.5 text-xs font-semibold',
        TONE_CLASSES[tone],
      )}
    >
      {children}
    </span>
  );
}

/** Shows any status, decision, result or answer. */
export function StatusBadge({ status }: { status: string }): ReactElement {
  const { label, tone } = getStatusAppearance(status);
  return <Badge tone={tone}>{label}</Badge>;
}
