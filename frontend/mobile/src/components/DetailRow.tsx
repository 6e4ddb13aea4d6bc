import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  /** An absent or empty value shows as a dash. */
  value: string | null | undefined;
  /** Makes a present `value` a link. */
  onPress?: () => void;
}

export function DetailRow({ label, value, onPress }: DetailRowProps): ReactElement {
  const isLink = Boolean(value && onPress);
  const content = (
    <View className="flex-row items-baseline justify-between gap-4">
      <AppText variant="detail" color="secondary" className="max-w-[50%]">
        {label}
      </AppText>
      <AppText color={isLink ? 'primary' : 'default'} className="min-w-0 flex-1 text-right">
        {value || '—'}
      </AppText>
    </View>
  );
  if (!isLink) return content;
  return (
    <Pressable
      role="link"
      onPress={() => onPress?.()}
      className="-my-1.5 min-h-12 justify-center active:opacity-60"
    >
      {content}
    </Pressable>
  );
}
