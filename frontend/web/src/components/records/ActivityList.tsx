import { formatTimestamp } from '@siltline/domain/dates';
import type { ActivityFeedItem } from '@siltline/domain/projects';
import clsx from 'clsx';
import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  IoChatbubblesOutline,
  IoGitCompareOutline,
  IoSwapHorizontalOutline,
  IoTrashOutline,
} from 'react-icons/io5';
import { useSession } from '../../session/SessionProvider';
import { useRecord } from '../data/queries';
import { useRecordMutations } from '../data/use-record-mutations';
import { Avatar } from '../ui/Avatar';
import { TONE_CLASSES } from '../ui/Badge';
import { IconButton } from '../ui/Button';
import { EmptyState } from '../ui/States';
import { ConfirmActionDialog } from './ConfirmActionDialog';

interface ActivityItemProps {
  item: ActivityFeedItem;
}

function ItemTime({ item }: ActivityItemProps): ReactElement {
  const { timeZone } = useSession().settings;
  return (
    <time dateTime={item.createdAt} className="text-caption text-secondary">
      {formatTimestamp(item.createdAt, timeZone)}
    </time>
  );
}

function CommentItem({ item }: ActivityItemProps): ReactElement {
  const { user } = useSession();
  const authorName = useRecord('users', item.userId).data?.displayName ?? '';
  const { deleteRecord } = useRecordMutations('comments');
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <li className="flex gap-3">
      <Avatar name={authorName} />
      <div className="min-w-0 flex-1 rounded-xl bg-input px-3.5 py-2.5">
        {(item.userId === user.id || user.role === 'admin') && (
          <IconButton
            icon={IoTrashOutline}
            label="Delete comment"
            className="float-right -mr-2 -mt-1"
            onClick={() => setIsConfirmingDeletion(true)}
          />
        )}
        <span className="mr-2 font-semibold">{authorName}</span>
        <ItemTime item={item} />
        <p className="mt-1 whitespace-pre-wrap">{item.text}</p>
      </div>
      {isConfirmingDeletion && (
        <ConfirmActionDialog
          title="Delete this comment?"
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteRecord(item.id)}
          onClose={() => setIsConfirmingDeletion(false)}
        >
          It will be deleted for everyone. This cannot be undone.
        </ConfirmActionDialog>
      )}
    </li>
  );
}

function ActivityItem({ item }: ActivityItemProps): ReactElement {
  if (item.kind === 'comment') return <CommentItem item={item} />;
  const isConflict = item.kind === 'conflict';
  const Icon = isConflict ? IoGitCompareOutline : IoSwapHorizontalOutline;
  return (
    <li className="flex gap-3">
      <span
        className={clsx(
          'flex size-8 shrink-0 items-center justify-center rounded-full',
          TONE_CLASSES[isConflict ? 'warning' : 'neutral'],
        )}
      >
        <Icon aria-hidden size={16} />
      </span>
      <div className="min-w-0">
        <p>
          {isConflict && <strong>Edit conflict: </strong>}
          {item.text}
        </p>
        <ItemTime item={item} />
      </div>
    </li>
  );
}

export function ActivityList({ items }: { items: ActivityFeedItem[] }): ReactElement {
  if (items.length === 0) {
    return (
      <EmptyState
        icon={IoChatbubblesOutline}
        title="No activity yet"
        description="Comments and status changes appear here."
      />
    );
  }
  return (
    <ol aria-label="Activity, newest first" className="space-y-5">
      {items.toReversed().map((item) => (
        <ActivityItem key={item.id} item={item} />
      ))}
    </ol>
  );
}
