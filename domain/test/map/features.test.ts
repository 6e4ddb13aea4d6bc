import type { Bounds, Position } from '../../src/geometry';
import {
  DEFAULT_BOUNDS,
  createFeatureIndex,
  createMapFeatures,
  findAreasAt,
  fitCamera,
  getInitialBounds,
  getViewportBounds,
  projectToScreen,
  unprojectFromScreen,
} from '../../src/map';
import { createPolygon, getGridPosition } from '../geometry/shapes';

const TOWN_BOUNDS: Bounds = [-78.1, 38.4, -77.8, 38.7];

function createBmpFeatures(positions: Position[]) {
  return createMapFeatures({
    bmps: positions.map((coordinates, index) => ({
      id: `bmp-${index}`,
      name: `BMP ${index}`,
      status: 'installed',
      location: { type: 'Point', coordinates },
    })),
  });
}

function createProjectFeatures(...rings: string[]) {
  return createMapFeatures({
    projects: rings.map((ring, index) => ({
      id: `project-${index}`,
      name: `Project ${index}`,
      status: 'approved',
      boundary: createPolygon(ring),
      location: null,
    })),
  });
}

function createGridPositions(sideCount: number) {
  return Array.from({ length: sideCount ** 2 }, (_, index) =>
    getGridPosition(index % sideCount, Math.floor(index / sideCount)),
  );
}

describe('createMapFeatures', () => {
  it('shows a project without a boundary at its pin, and leaves out one with neither', () => {
    const project = { name: 'Depot', status: 'approved', boundary: null } as const;

    const features = createMapFeatures({
      projects: [
        { ...project, id: 'pinned', location: { type: 'Point', coordinates: [-78, 38] } },
        { ...project, id: 'unmapped', location: null },
      ],
    });

    expect(features).toMatchObject([{ id: 'pinned', position: [-78, 38], acres: null }]);
  });
});

describe('selectFeatures', () => {
  const gridIndex = createFeatureIndex(createBmpFeatures(createGridPositions(60)));

  it.each([5, 12, 16, 20])('counts 3,600 BMPs in at most 200 markers at zoom %d', (zoom) => {
    const { markers } = gridIndex.selectFeatures(TOWN_BOUNDS, zoom);

    expect(markers.length).toBeLessThanOrEqual(200);
    expect(markers.reduce((sum, marker) => sum + marker.recordCount, 0)).toBe(3600);
  });

  it('returns only what is in view', () => {
    const bounds: Bounds = [...getGridPosition(0.5, -0.5), ...getGridPosition(1.5, 0.5)];

    expect(gridIndex.selectFeatures(bounds, 18).markers).toMatchObject([
      { features: [{ name: 'BMP 1' }] },
    ]);
  });

  it('zooms in from a cluster that was merged further to respect the marker limit', () => {
    const { markers } = gridIndex.selectFeatures(TOWN_BOUNDS, 16);

    const expansionZooms = markers
      .filter((marker) => marker.recordCount > 1)
      .map((marker) => marker.expansionZoom);

    expect(new Set(expansionZooms)).toEqual(new Set([17]));
  });

  it.each([10, 20])('lists all 300 BMPs at one position in one marker at zoom %d', (zoom) => {
    const index = createFeatureIndex(createBmpFeatures(Array(300).fill(getGridPosition(0, 0))));

    const { markers } = index.selectFeatures(TOWN_BOUNDS, zoom);

    expect(markers).toMatchObject([{ recordCount: 300, expansionZoom: null }]);
    expect(new Set(markers[0].features.map((feature) => feature.id)).size).toBe(300);
  });

  it('draws an area whose marker is out of view', () => {
    const index = createFeatureIndex(createProjectFeatures('0,0 8,0 8,8 0,8'));

    const selection = index.selectFeatures(
      [...getGridPosition(1, 1), ...getGridPosition(2, 2)],
      19,
    );

    expect(selection).toMatchObject({ markers: [], areas: [{ id: 'project-0' }] });
  });

  it('shows an area that is too small to see as a marker only', () => {
    const index = createFeatureIndex(createProjectFeatures('0,0 1,0 1,1'));

    expect(index.selectFeatures(TOWN_BOUNDS, 10)).toMatchObject({
      markers: [{ recordCount: 1 }],
      areas: [],
    });
  });

  it('finds both of two overlapping areas, the smaller first', () => {
    const index = createFeatureIndex(createProjectFeatures('1,1 3,1 3,3 1,3', '0,0 8,0 8,8 0,8'));
    const { areas } = index.selectFeatures(TOWN_BOUNDS, 16);

    expect(findAreasAt(areas, getGridPosition(2, 2)).map((area) => area.id)).toEqual([
      'project-0',
      'project-1',
    ]);
  });
});

describe('getInitialBounds', () => {
  it('ignores a few far-off positions', () => {
    const positions = createGridPositions(4);

    const bounds = getInitialBounds(createBmpFeatures([[0, 0], [78, 38.5], ...positions]));

    expect(bounds).toEqual(getInitialBounds(createBmpFeatures(positions)));
  });

  it('includes an outlying site in the same county', () => {
    const [, , east] = getInitialBounds(
      createBmpFeatures([...createGridPositions(4), [-77.85, 38.5]]),
    );

    expect(east).toBeGreaterThan(-77.85);
  });

  it('shows the country when nothing is mapped', () => {
    expect(getInitialBounds([])).toEqual(DEFAULT_BOUNDS);
  });
});

describe('projection', () => {
  const size = { width: 390, height: 700 };
  const viewport = { ...fitCamera(TOWN_BOUNDS, size), ...size };

  it('fits bounds to the narrower side of the screen', () => {
    const [west, south, east] = getViewportBounds(viewport);

    expect([west, east]).toEqual([expect.closeTo(-78.1, 9), expect.closeTo(-77.8, 9)]);
    expect(south).toBeLessThan(38.4);
  });

  it('converts a screen point to a position and back', () => {
    const point = projectToScreen(unprojectFromScreen({ x: 30, y: 650 }, viewport), viewport);

    expect(point).toEqual({ x: expect.closeTo(30, 6), y: expect.closeTo(650, 6) });
  });
});
