import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components';

interface GroupHeadingProps {
  title: string;
  progressText: string;
}

export const GroupHeading = memo(function GroupHeading({
  title,
  progressText,
}: GroupHeadingProps): ReactElement {
  return (
    <View className="px-1 pt-3">
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText variant="detail" color="secondary">
        {progressText}
      </AppText>
    </View>
  );
});
