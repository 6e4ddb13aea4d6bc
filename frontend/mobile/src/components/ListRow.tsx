import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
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
        <View className="h-10 w-10 items-center justify-center rounded-xl bg-primary-tint">
          <Icon name={icon} color={palette.primary} />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <AppText variant="heading" numberOfLines={3}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="detail" color="secondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
        {Boolean(badges) && (
          <View className="mt-2 flex-row flex-wrap items-center gap-2">{badges}</View>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward-outline" size={18} />)}
    </>
  );
}

/** A row of a `RowGroup`. */
export function ListRow(props: ListRowProps): ReactElement {
  const { onPress } = props;
  const className = 'min-h-14 flex-row items-center gap-3 px-[18px] py-3';
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${className} active:bg-primary-tint`}
    >
      <RowContent {...props} />
    </Pressable>
  ) : (
    <View className={className}>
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
      {children ? <View className="flex-row items-center gap-3">{content}</View> : content}
      {children}
    </Card>
  );
}
