import { formatTimestamp } from '@siltline/domain/dates';
import type { ActivityFeedItem } from '@siltline/domain/projects';
import { joinDetails } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, Icon, IconButton, SyncBadge } from '../../../components';
import { useOpenRecord } from '../../../navigation/use-open-record';
import { useCurrentUser, useRecord, useSettings } from '../../../sync';
import { usePalette } from '../../../theme/use-palette';

interface ItemProps {
  item: ActivityFeedItem;
  time: string;
}

function CommentCard({ item, time }: ItemProps): ReactElement {
  const openRecord = useOpenRecord();
  const user = useCurrentUser();
  const author = useRecord('users', item.userId);
  return (
    <Card>
      <View className="flex-row items-start">
        <View className="flex-1">
          <AppText variant="label">{author?.displayName}</AppText>
          <AppText variant="caption" color="secondary">
            {time}
          </AppText>
        </View>
        {(item.userId === user.id || user.role === 'admin') && (
          <View className="-mr-3 -mt-3">
            <IconButton
              label="Edit comment"
              icon="create-outline"
              onPress={() => openRecord('comments', item.id)}
            />
          </View>
        )}
      </View>
      <AppText selectable>{item.text}</AppText>
      <SyncBadge id={item.id} />
    </Card>
  );
}

function EntryRow({ item, time }: ItemProps): ReactElement {
  const { tones } = usePalette();
  const isConflict = item.kind === 'conflict';
  const colors = isConflict ? tones.warning : tones.info;
  return (
    <View className="flex-row gap-3 px-1">
      <View
        className="h-8 w-8 items-center justify-center rounded-full"
        style={{ backgroundColor: colors.fill }}
      >
        <Icon
          name={isConflict ? 'git-compare-outline' : 'swap-horizontal-outline'}
          size={16}
          color={colors.text}
        />
      </View>
      <View className="flex-1">
        <AppText variant="detail">{item.text}</AppText>
        <AppText variant="caption" color="secondary">
          {joinDetails(isConflict && 'Conflicting edits', time)}
        </AppText>
      </View>
    </View>
  );
}

export function ActivityItem({ item }: { item: ActivityFeedItem }): ReactElement {
  const time = formatTimestamp(item.createdAt, useSettings().timeZone);
  return item.kind === 'comment' ? (
    <CommentCard item={item} time={time} />
  ) : (
    <EntryRow item={item} time={time} />
  );
}
