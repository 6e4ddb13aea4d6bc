import { formatCount } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { Pressable, Text } from 'react-native';
import { useAppNavigation } from '../navigation/param-list';
import { useAccountState } from '../sync';
import { usePalette } from '../theme/use-palette';
import { Icon } from './Icon';

/** Shown on every screen while the phone is offline or a change needs attention. */
export function SyncBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const { tones } = usePalette();
  const isOnline = useAccountState((state) => state.isOnline);
  const attentionCount = useAccountState((state) => state.attentionCount);
  const needsAttention = attentionCount > 0;
  if (isOnline && !needsAttention) return null;

  const colors = needsAttention ? tones.error : tones.warning;
  return (
    <Pressable
      role={needsAttention ? 'button' : 'status'}
      disabled={!needsAttention}
      onPress={() => navigation.navigate('SyncStatus')}
      className={`flex-row items-center gap-2 px-4 py-1.5 active:opacity-60 ${needsAttention ? 'min-h-12' : ''}`}
      style={{ backgroundColor: colors.fill }}
    >
      <Icon
        name={needsAttention ? 'alert-circle-outline' : 'cloud-offline-outline'}
        size={18}
        color={colors.text}
      />
      <Text className="flex-1 text-[14px] font-semibold" style={{ color: colors.text }}>
        {needsAttention
          ? formatCount(attentionCount, 'change needs attention', 'changes need attention')
          : 'Offline. Your work is saved on this phone.'}
      </Text>
      {needsAttention && <Icon name="chevron-forward-outline" size={16} color={colors.text} />}
    </Pressable>
  );
}
