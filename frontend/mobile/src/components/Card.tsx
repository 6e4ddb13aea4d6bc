import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import type { Action } from './Button';

export const CARD_SHADOW = {
  boxShadow: [{ offsetX: 0, offsetY: 1, blurRadius: 4, color: 'rgba(15, 23, 42, 0.1)' }],
};

interface CardProps {
  title?: string;
  /** A text button beside `title`. */
  action?: Action;
  onPress?: () => void;
  /** Announced by screen readers. */
  isSelected?: boolean;
  /** Lays the children out side by side. */
  isRow?: boolean;
  children?: ReactNode;
}

export function Card({
  title,
  action,
  onPress,
  isSelected,
  isRow,
  children,
}: CardProps): ReactElement {
  const className = `gap-3 rounded-2xl bg-card p-[18px] ${isRow ? 'flex-row items-center' : ''}`;
  const content = (
    <>
      {title !== undefined && (
        <View className="flex-row items-center gap-2">
          <AppText variant="heading" role="heading" className="flex-1">
            {title}
          </AppText>
          {action && (
            <View className="-my-3 -mr-3">
              <Button variant="text" {...action} />
            </View>
          )}
        </View>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => onPress()}
      className={`${className} active:bg-primary-tint`}
      style={CARD_SHADOW}
    >
      {content}
    </Pressable>
  ) : (
    <View className={className} style={CARD_SHADOW}>
      {content}
    </View>
  );
}
