import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Connectivity } from '../sync/dependencies';

export function createConnectivity(): Connectivity {
  // By default NetInfo probes a Google address. Whether the server answers is the only test needed.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnlineStore = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) => isOnlineStore.setState(isConnected !== false));
  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}
