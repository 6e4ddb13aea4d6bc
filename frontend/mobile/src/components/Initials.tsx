import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

/** A decorative circle with the first letters of a person's first two names. */
export function Initials({ name }: { name: string }): ReactElement {
  const letters = name.split(/\s+/, 2).map(([firstCharacter]) => firstCharacter);
  return (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center rounded-full bg-primary-tint"
    >
      <Text allowFontScaling={false} className="text-[16px] font-semibold text-primary-pressed">
        {letters.join('').toUpperCase()}
      </Text>
    </View>
  );
}
