import { unpackBundledTiles } from './bundled-tiles';
import { createNativeMapView } from './create-native-map-view';

export const NativeMapView = createNativeMapView(unpackBundledTiles);
