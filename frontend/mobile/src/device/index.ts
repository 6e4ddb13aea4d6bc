import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { v4 as generateUuid } from 'uuid';
import type { AppDependencies } from '../dependencies';
import { camera } from './camera';
import { systemClock } from './clock';
import { createConnectivity } from './connectivity';
import { documentPicker } from './document-picker';
import { fileStorage } from './file-storage';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { location } from './location';
import { NativeMapView } from './map';
import { sharing } from './sharing';
import { tokenStorage } from './token-storage';

export function createDeviceDependencies(): AppDependencies {
  return {
    defaultServerUrl: Constants.expoConfig?.extra?.serverUrl ?? '',
    httpAdapter: 'xhr',
    storage: AsyncStorage,
    tokenStorage,
    files: fileStorage,
    connectivity: createConnectivity(),
    lifecycle,
    clock: systemClock,
    generateId: () => generateUuid(),
    decimalSeparator: getLocales()[0].decimalSeparator ?? '.',
    camera,
    documentPicker,
    location,
    sharing,
    links,
    MapView: NativeMapView,
  };
}
