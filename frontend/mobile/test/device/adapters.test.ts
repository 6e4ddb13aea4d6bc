/** Runs each library's JavaScript on the mock that it ships for its native module. */
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createConnectivity } from '../../src/device/connectivity';
import { fileStorage } from '../../src/device/file-storage';
import { sharing } from '../../src/device/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('file storage', () => {
  it('moves a photo out of the cache directory', async () => {
    const source = new File(Paths.cache, 'camera.jpg');
    source.write('photo');

    await fileStorage.moveToDocuments(source.uri, 'photos/1.jpg');

    expect(await new File(fileStorage.getDocumentUri('photos/1.jpg')).text()).toBe('photo');
    expect(new File(Paths.cache, 'camera.jpg').exists).toBe(false);
  });

  it('finds a downloaded file until the cache is cleared', async () => {
    const uri = await fileStorage.writeCacheFile('2.jpg', Uint8Array.of(1, 2));
    expect(await fileStorage.findCacheFile('2.jpg')).toBe(uri);
    expect([...(await new File(uri).bytes())]).toEqual([1, 2]);

    await fileStorage.clearCacheFiles();

    expect(await fileStorage.findCacheFile('2.jpg')).toBeNull();
  });
});

describe('sharing', () => {
  it.each([
    ['Cañada loads (2026).csv', 'Cañada loads (2026).csv'],
    ['../../plan #2?.pdf', '_._.._plan _2_.pdf'],
  ])('shares %s as %s', async (fileName, expectedName) => {
    await sharing.shareContent({ fileName, content: 'text' });

    const [uri] = jest.mocked(shareAsync).mock.lastCall!;
    expect(decodeURI(uri)).toBe(`${Paths.cache.uri}downloads/shared/${expectedName}`);
    expect(await new File(uri).text()).toBe('text');
  });
});

describe('connectivity', () => {
  it('follows the network state without sending a request', async () => {
    NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
    const requestedUrls: unknown[] = [];
    globalThis.fetch = (url) => new Promise(() => requestedUrls.push(url));
    const connectivity = createConnectivity();
    const states: boolean[] = [];
    connectivity.subscribe((isOnline: boolean) => states.push(isOnline));

    for (const isConnected of [true, false, false, true]) {
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });
    }

    expect(states).toEqual([false, true]);
    expect(requestedUrls).toEqual([]);
  });
});
