import { buildActivityFeed } from '@siltline/domain/projects';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button, EmptyState, LoadingState, Notice, Screen } from '../../../components';
import { useProjectHistory, useRecordsBy } from '../../../sync';
import { ActivityItem } from './ActivityItem';
import { CommentComposer } from './CommentComposer';

const PAGE_SIZE = 40;

export function ProjectActivitySection({ projectId }: { projectId: string }): ReactElement {
  const history = useProjectHistory(projectId);
  const comments = useRecordsBy('comments', 'projectId', projectId);
  const entries = useRecordsBy('activity-entries', 'projectId', projectId);
  const items = useMemo(() => buildActivityFeed(comments, entries), [comments, entries]);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  useEffect(() => {
    // The native scroll view knows its new content size only in the next frame.
    const frame = requestAnimationFrame(() => scrollRef.current?.scrollToEnd({ animated: false }));
    return () => cancelAnimationFrame(frame);
  }, [items.length]);

  function renderEmptyFeed(): ReactElement | null {
    if (history.isLoading) return <LoadingState />;
    if (history.errorMessage) return null;
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title="No activity yet"
        message="Comments and status changes appear here."
      />
    );
  }

  return (
    <Screen scrollRef={scrollRef} footer={<CommentComposer projectId={projectId} />}>
      {history.errorMessage !== null && (
        <Notice
          tone="neutral"
          title="Some activity may be missing"
          message={history.errorMessage}
          action={{ label: 'Try again', onPress: history.reload }}
        />
      )}
      {items.length > visibleCount && (
        <Button
          variant="text"
          label="Show earlier activity"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {items.slice(-visibleCount).map((item) => (
        <ActivityItem key={item.id} item={item} />
      ))}
      {items.length === 0 && <View>{renderEmptyFeed()}</View>}
    </Screen>
  );
}
