/** Renders the real JavaScript components of react-native-maps. Only its native modules are absent. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import MapView, { Marker, Polygon, Polyline, UrlTile } from 'react-native-maps';
import { createNativeMapView } from '../../src/device/map/create-native-map-view';
import type { MapViewProps } from '../../src/device/map/types';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const TILE_DIRECTORY = 'file:///cache/tiles';
const OUTLINE = [
  [-78, 38],
  [-77, 38],
  [-77, 39],
  [-78, 38],
];
const HOLE = [
  [-77.4, 38.2],
  [-77.2, 38.2],
  [-77.2, 38.4],
  [-77.4, 38.2],
];

function createPolygon(...rings) {
  return { key: 'site', label: 'Site', color: '#10B981', rings };
}

function createMarker(key: string) {
  return {
    key,
    label: key,
    position: [-77.5, 38.5] as [number, number],
    symbol: <Text>{key}</Text>,
  };
}

function getNativeMap() {
  return screen.UNSAFE_getByType('RNMapsMapView' as any);
}

async function renderMap(
  initialProps: Partial<MapViewProps>,
  unpackTiles = async () => TILE_DIRECTORY,
) {
  const NativeMapView = createNativeMapView(unpackTiles);
  const props: MapViewProps = {
    targetBounds: [-78, 38, -77, 39],
    baseMap: { source: 'platform' },
    polygons: [],
    markers: [],
    ...initialProps,
  };
  render(<NativeMapView {...props} />);
  await act(async () => {
    getNativeMap().props.onLayout({ nativeEvent: { layout: { width: 256, height: 600 } } });
    getNativeMap().props.onMapReady();
  });
  return (changedProps: Partial<MapViewProps>) =>
    screen.rerender(<NativeMapView {...props} {...changedProps} />);
}

it('opens north up on the target bounds', async () => {
  await renderMap({});

  expect(getNativeMap().props).toMatchObject({
    initialRegion: { latitude: 38.5, longitude: -77.5, latitudeDelta: 1, longitudeDelta: 1 },
    mapType: 'standard',
    rotateEnabled: false,
    pitchEnabled: false,
  });
});

it('moves only when the target bounds change', async () => {
  const updateProps = await renderMap({});
  const regions: unknown[] = [];
  screen.UNSAFE_getByType(MapView).instance.animateToRegion = (region) => regions.push(region);

  updateProps({ markers: [createMarker('a')] });
  updateProps({ targetBounds: [10, 20, 12, 24] });

  expect(regions).toEqual([{ latitude: 22, longitude: 11, latitudeDelta: 4, longitudeDelta: 2 }]);
});

it('reports a viewport after layout and after a movement, but not for an empty region', async () => {
  const viewports: unknown[] = [];
  await renderMap({ onViewportIdle: (viewport) => viewports.push(viewport) });

  for (const longitudeDelta of [0, 360 / 1024]) {
    const region = { latitude: 38.2, longitude: -77.1, latitudeDelta: 1, longitudeDelta };
    fireEvent(getNativeMap(), 'regionChangeComplete', { nativeEvent: { region } });
  }

  expect(viewports).toMatchObject([
    { zoom: expect.closeTo(Math.log2(360), 6) },
    { center: [-77.1, 38.2], zoom: 10, width: 256, height: 600 },
  ]);
});

it('reports presses on the map and on a marker as longitude and latitude', async () => {
  const positions: unknown[] = [];
  await renderMap({
    markers: [createMarker('a')],
    onPress: (position) => positions.push(position),
  });

  fireEvent(getNativeMap(), 'press', {
    nativeEvent: { coordinate: { latitude: 38.1, longitude: -77.9 } },
  });
  fireEvent.press(screen.getByLabelText('a'), { stopPropagation() {} });

  expect(positions).toEqual([
    [-77.9, 38.1],
    [-77.5, 38.5],
  ]);
});

it('draws a polygon with its hole', async () => {
  await renderMap({ polygons: [createPolygon(OUTLINE, HOLE)] });

  const { coordinates, holes, fillColor } = screen.UNSAFE_getByType(Polygon).props;

  expect(coordinates[1]).toEqual({ latitude: 38, longitude: -77 });
  expect(holes[0][0]).toEqual({ latitude: 38.2, longitude: -77.4 });
  expect(fillColor).toBe('#10B98138');
});

it('draws an outline of two vertices as a line', async () => {
  await renderMap({ polygons: [createPolygon([OUTLINE[0], OUTLINE[1], OUTLINE[0]])] });

  expect(screen.UNSAFE_queryByType(Polygon)).toBeNull();
  expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toHaveLength(3);
});

it('adds new markers after the mounted ones, whatever their order', async () => {
  const updateProps = await renderMap({ markers: ['a', 'b', 'c'].map(createMarker) });

  updateProps({ markers: ['d', 'c', 'a'].map(createMarker) });

  expect(screen.getAllByText(/./).map((text) => text.props.children)).toEqual(['a', 'c', 'd']);
  expect(screen.UNSAFE_getAllByType(Marker)).toHaveLength(3);
});

it("replaces the platform's map with the bundled tiles on both platforms", async () => {
  await renderMap({ baseMap: { source: 'bundle' } });

  expect(getNativeMap().props.mapType).toBe('none');
  expect(screen.UNSAFE_getByType(UrlTile).props).toMatchObject({
    tileCachePath: TILE_DIRECTORY,
    offlineMode: true,
    shouldReplaceMapContent: true,
  });
});

it("keeps the platform's map when the tiles cannot be unpacked", async () => {
  await renderMap({ baseMap: { source: 'bundle' } }, () => Promise.reject(new Error('ENOSPC')));

  expect(getNativeMap().props.mapType).toBe('standard');
});

it("mounts polygons again above the tiles of the agency's server", async () => {
  const urlTemplate = 'https://gis.example/{z}/{x}/{y}.png';
  const updateProps = await renderMap({ polygons: [createPolygon(OUTLINE)] });

  updateProps({ baseMap: { source: 'server', urlTemplate } });

  expect(screen.UNSAFE_getByType(MapView).props.children).toMatchObject([
    { type: UrlTile, props: { urlTemplate } },
    { type: Polygon },
  ]);
});
