/** @jsxImportSource react */
// Uses styles, not class names: NativeWind's wrappers would slow every answer.
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
    <View style={styles.heading}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText variant="detail" color="secondary">
        {progressText}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 4, paddingTop: 12 },
});
