import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_SHADOW } from './Card';
import { SectionHeader } from './SectionHeader';

/** One card that holds several `ListRow`s. */
export function RowGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && <SectionHeader title={title} />}
      <View className="overflow-hidden rounded-2xl bg-card py-1" style={CARD_SHADOW}>
        {children}
      </View>
    </View>
  );
}
