import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import type { RefreshControlProps } from 'react-native';

/** A memoized pull-to-refresh control, which spins until `onRefresh` has settled. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return useMemo(
    () =>
      onRefresh && (
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => {
            setIsRefreshing(true);
            void onRefresh().finally(() => setIsRefreshing(false));
          }}
        />
      ),
    [isRefreshing, onRefresh],
  );
}
