import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import {
  IoAlertCircleOutline,
  IoCheckmarkCircleOutline,
  IoInformationCircleOutline,
  IoWarningOutline,
} from 'react-icons/io5';
import { TONE_CLASSES } from './Badge';

const ICONS = {
  info: IoInformationCircleOutline,
  success: IoCheckmarkCircleOutline,
  warning: IoWarningOutline,
  error: IoAlertCircleOutline,
};

export type NoticeTone = keyof typeof ICONS;

interface NoticeProps {
  tone?: NoticeTone;
  action?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Notice({ tone = 'info', action, className, children }: NoticeProps): ReactElement {
  const Icon = ICONS[tone];
  return (
    <div
      role={tone === 'error' ? 'alert' : 'status'}
      className={clsx(
        'flex items-start gap-2.5 rounded-xl border px-3.5 py-3',
        TONE_CLASSES[tone],
        className,
      )}
    >
      <Icon aria-hidden size={20} className="shrink-0" />
      <div className="min-w-0 flex-1">{children}</div>
      {action}
    </div>
  );
}
