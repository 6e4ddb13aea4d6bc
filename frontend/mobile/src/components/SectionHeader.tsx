import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import type { Action } from './Button';

export function SectionHeader({ title, action }: { title: string; action?: Action }): ReactElement {
  return (
    <View className="mt-2 flex-row items-center pl-1">
      <AppText variant="label" color="secondary" role="heading" className="flex-1">
        {title}
      </AppText>
      {action && (
        <View className="-my-3">
          <Button variant="text" {...action} />
        </View>
      )}
    </View>
  );
}
