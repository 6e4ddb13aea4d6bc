import { memo } from 'react';
import type { ReactElement } from 'react';
import { useSyncState } from '../sync';
import { Badge } from './Badge';
import type { BadgeProps } from './Badge';

export const SYNC_BADGES = {
  local: { label: 'Pending sync', tone: 'warning', icon: 'cloud-upload-outline' },
  synced: { label: 'Synced', tone: 'success', icon: 'cloud-done-outline' },
  needs_attention: { label: 'Needs attention', tone: 'error', icon: 'alert-circle-outline' },
} satisfies Record<string, BadgeProps>;

interface SyncBadgeProps {
  id: string;
  /** By default a synced record has no badge. */
  showsSynced?: boolean;
}

export const SyncBadge = memo(function SyncBadge({
  id,
  showsSynced = false,
}: SyncBadgeProps): ReactElement | null {
  const syncState = useSyncState(id);
  return syncState === 'synced' && !showsSynced ? null : <Badge {...SYNC_BADGES[syncState]} />;
});
