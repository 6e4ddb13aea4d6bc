import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';
import { IoCloudOfflineOutline } from 'react-icons/io5';

export function OfflineNotice(): ReactNode {
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  if (isOnline) return null;
  return (
    <p
      role="status"
      className="flex items-center gap-2 border-b border-warning-border bg-warning-fill px-6 py-2 text-warning-text"
    >
      <IoCloudOfflineOutline aria-hidden size={18} />
      You are offline. What you type is kept here, and you can save it once you reconnect.
    </p>
  );
}
