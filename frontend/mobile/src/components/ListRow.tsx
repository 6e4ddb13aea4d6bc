/** @jsxImportSource react */
// Uses styles, not class names: NativeWind's wrappers would slow every search keystroke.
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/use-palette';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Initials } from './Initials';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** Shows the initials of `title`, for a person. */
  hasInitials?: boolean;
  /** Wraps on its own line below the text. */
  badges?: ReactNode;
  /** Replaces the chevron. `false` only removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
}

function RowContent({
  title,
  subtitle,
  icon,
  hasInitials,
  badges,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const palette = usePalette();
  return (
    <>
      {hasInitials && <Initials name={title} />}
      {icon && (
        <View style={[styles.iconTile, { backgroundColor: palette.primaryTint }]}>
          <Icon name={icon} color={palette.primary} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="heading" numberOfLines={3}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="detail" color="secondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
        {Boolean(badges) && <View style={styles.badges}>{badges}</View>}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward-outline" size={18} />)}
    </>
  );
}

/** A row of a `RowGroup`. */
export function ListRow(props: ListRowProps): ReactElement {
  const { onPress } = props;
  const palette = usePalette();
  const style = [styles.row, styles.groupedRow];
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && { backgroundColor: palette.primaryTint }]}
    >
      <RowContent {...props} />
    </Pressable>
  ) : (
    <View style={style}>
      <RowContent {...props} />
    </View>
  );
}

/** A row that is a card of its own, for the items of a `ListScreen`. */
export function ListCard({
  isSelected,
  children,
  ...rowProps
}: ListRowProps & { isSelected?: boolean; children?: ReactNode }): ReactElement {
  const content = <RowContent {...rowProps} />;
  return (
    <Card onPress={rowProps.onPress} isSelected={isSelected} isRow={!children}>
      {children ? <View style={styles.row}>{content}</View> : content}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  groupedRow: { minHeight: 56, paddingHorizontal: 18, paddingVertical: 12 },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  texts: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, marginTop: 8 },
});
