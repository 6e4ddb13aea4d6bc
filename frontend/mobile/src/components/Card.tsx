import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import type { Action } from './Button';

export const CARD_SHADOW = { boxShadow: '0 1px 4px rgba(15, 23, 42, 0.1)' };

const CARD_CLASSES = 'gap-3 rounded-2xl bg-card p-[18px]';

interface CardProps {
  title?: string;
  /** A text button beside `title`. */
  action?: Action;
  onPress?: () => void;
  /** Announced by screen readers. */
  isSelected?: boolean;
  children?: ReactNode;
}

export function Card({ title, action, onPress, isSelected, children }: CardProps): ReactElement {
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
      className={`${CARD_CLASSES} active:bg-primary-tint`}
      style={CARD_SHADOW}
    >
      {content}
    </Pressable>
  ) : (
    <View className={CARD_CLASSES} style={CARD_SHADOW}>
      {content}
    </View>
  );
}
