import { buildActivityFeed } from '@siltline/domain/projects';
import type { ReactNode } from 'react';
import { useAllRecords } from '../data/queries';
import { Card } from '../ui/Card';
import { QueryState } from '../ui/States';
import { ActivityList } from './ActivityList';

/** The status changes and conflict notes of one record. Hidden while it has none. */
export function RecordHistoryCard({ recordId }: { recordId: string }): ReactNode {
  const query = useAllRecords('activity-entries', { recordId });
  if (query.isPending || query.data?.length === 0) return null;
  return (
    <Card title="History" className="mt-4">
      <QueryState query={query}>
        {(entries) => <ActivityList items={buildActivityFeed([], entries)} />}
      </QueryState>
    </Card>
  );
}
