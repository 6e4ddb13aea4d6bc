import { useLayoutEffect, useRef } from 'react';
import type { Key, ReactElement } from 'react';

/**
 * Orders keyed `elements` so that those already mounted keep their order and new ones come last.
 * On Android, react-native-maps overwrites its record of the child at an insertion index
 * (`MapView.safeAddFeature`), so a child inserted before others leaves a marker that never goes.
 */
export function useAppendOnlyOrder(elements: ReactElement[]): ReactElement[] {
  const mountedIndexes = useRef(new Map<Key | null, number>());
  const getSortIndex = ({ key }: ReactElement): number =>
    mountedIndexes.current.get(key) ?? mountedIndexes.current.size;
  const orderedElements = [...elements].sort(
    (first, second) => getSortIndex(first) - getSortIndex(second),
  );

  useLayoutEffect(() => {
    mountedIndexes.current = new Map(orderedElements.map(({ key }, index) => [key, index]));
  });
  return orderedElements;
}
