import type { OutlineRow } from '@siltline/domain/templates';
import type { ReactElement } from 'react';
import { Pressable, View, useWindowDimensions } from 'react-native';
import { AppText, CARD_SHADOW, Icon, IconButton } from '../../../components';
import { usePalette } from '../../../theme/use-palette';
import { HANDLE_WIDTH } from './use-row-drag';

/** Two lines of title and one of summary, at the default font size. */
const TEXT_HEIGHT = 62;
const VERTICAL_SPACING = 22;

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

export function useRowHeight(): number {
  return Math.round(TEXT_HEIGHT * useWindowDimensions().fontScale) + VERTICAL_SPACING;
}

interface OutlineRowCardProps {
  row: OutlineRow;
  summary: string;
  hasError: boolean;
  hasHandle: boolean;
  isSelected: boolean;
  onEdit: () => void;
  onMove: (offset: number) => void;
  onSelect: () => void;
}

export function OutlineRowCard({
  row,
  summary,
  hasError,
  hasHandle,
  isSelected,
  onEdit,
  onMove,
  onSelect,
}: OutlineRowCardProps): ReactElement {
  const palette = usePalette();
  const defaultBorder = hasError ? 'border-danger' : 'border-transparent';
  return (
    <View
      className={`mx-4 mb-1.5 flex-1 flex-row items-center rounded-2xl border-2 ${hasHandle ? 'bg-card' : 'bg-page'} ${isSelected ? 'border-primary' : defaultBorder}`}
      style={hasHandle && CARD_SHADOW}
    >
      <View className="items-center" style={{ width: hasHandle ? HANDLE_WIDTH : 8 }}>
        {hasHandle && <Icon name="reorder-two-outline" size={24} />}
      </View>
      <Pressable
        role="button"
        accessibilityHint={`Edits this ${row.kind}`}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        onPress={onEdit}
        className="flex-1 justify-center self-stretch active:opacity-60"
      >
        <AppText
          testID="outline row"
          variant={row.kind === 'section' ? 'heading' : 'body'}
          numberOfLines={2}
        >
          {row.title}
        </AppText>
        <AppText variant="caption" color={hasError ? 'danger' : 'secondary'} numberOfLines={1}>
          {hasError ? `Needs a fix · ${summary}` : summary}
        </AppText>
      </Pressable>
      <IconButton
        label={`Actions: ${row.title}`}
        icon="ellipsis-vertical-outline"
        color={palette.secondaryText}
        onPress={onSelect}
      />
    </View>
  );
}
