import type { Timestamp } from '../dates';
import type { ActivityEntry, Comment } from '../schemas';

export interface ActivityFeedItem {
  /** The id of the comment or activity entry. */
  id: string;
  kind: 'comment' | ActivityEntry['kind'];
  text: string;
  userId: string | null;
  createdAt: Timestamp;
}

/** Merges one project's comments, status changes and conflict notes, oldest first. */
export function buildActivityFeed(
  comments: readonly Comment[],
  entries: readonly ActivityEntry[],
): ActivityFeedItem[] {
  const items: ActivityFeedItem[] = [];
  for (const { id, text, authorId, createdAt } of comments) {
    items.push({ id, kind: 'comment', text, userId: authorId, createdAt });
  }
  for (const { id, kind, text, createdBy, createdAt } of entries) {
    items.push({ id, kind, text, userId: createdBy, createdAt });
  }
  return items.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}
