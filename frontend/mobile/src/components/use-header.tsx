import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { Button } from './Button';
import type { Action } from './Button';

/** Sets the screen's title and a text button at the right of its header. */
export function useHeader(title: string, action?: Omit<Action, 'icon'>): void {
  const navigation = useNavigation();
  const label = action?.label;
  // Setting options renders the screen again, so a new `onPress` must not set them.
  const actionRef = useRef(action);
  useLayoutEffect(() => {
    actionRef.current = action;
  });

  useLayoutEffect(() => {
    // The navigator calls `headerRight` on each of its renders, and React skips an unchanged element.
    const button = label && (
      <Button variant="text" label={label} onPress={() => actionRef.current?.onPress()} />
    );
    navigation.setOptions({ title, headerRight: button ? () => button : undefined });
  }, [navigation, title, label]);
}
