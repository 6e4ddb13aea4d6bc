import type { Progress } from '@siltline/domain/checklists';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Decorative: the same figures always appear as text beside it. */
export const ProgressBar = memo(function ProgressBar({
  answeredCount,
  failedCount,
  totalCount,
}: Progress): ReactElement {
  return (
    <View aria-hidden className="h-2 flex-row overflow-hidden rounded-full bg-neutral-border">
      <View className="bg-primary" style={{ flexGrow: answeredCount - failedCount }} />
      <View className="bg-error-border" style={{ flexGrow: failedCount }} />
      <View style={{ flexGrow: totalCount - answeredCount }} />
    </View>
  );
});
