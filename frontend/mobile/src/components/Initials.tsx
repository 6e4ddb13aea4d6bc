import { getInitials } from '@siltline/domain/contacts';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

/** A decorative circle with the first letters of a person's first two names. */
export function Initials({ name }: { name: string }): ReactElement {
  return (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center rounded-full bg-primary-tint"
    >
      <Text allowFontScaling={false} className="text-[16px] font-semibold text-primary-pressed">
        {getInitials(name)}
      </Text>
    </View>
  );
}
