import { createContext, useContext } from 'react';
import type { MapViewComponent } from './device/map/types';
import type { Camera, DocumentPicker, Links, LocationProvider, Sharing } from './device/types';
import type { SyncDependencies } from './sync/dependencies';

/** Everything that the app takes from its surroundings. An entry point passes it to `App`. */
export interface AppDependencies extends SyncDependencies {
  /** The server address that the build presets, or the empty string. */
  defaultServerUrl: string;
  /** Of the phone's region. The iOS decimal keypad offers no other separator. */
  decimalSeparator: string;
  camera: Camera;
  documentPicker: DocumentPicker;
  location: LocationProvider;
  sharing: Sharing;
  links: Links;
  MapView: MapViewComponent;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext ancestor.');
  return dependencies;
}
