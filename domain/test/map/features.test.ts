import type { Bounds, Position } from '../../src/geometry';
import {
  DEFAULT_BOUNDS,
  PHONE_REGION_MARGIN_DEGREES,
  createClusterIndex,
  createViewportFeatures,
  findAreasAt,
  fitCamera,
  getInitialBounds,
  getViewportBounds,
  listPlacements,
  projectToScreen,
  unprojectFromScreen,
} from '../../src/map';
import { createPolygon, getGridPosition } from '../geometry/shapes';

const TOWN_BOUNDS: Bounds = [-78.1, 38.4, -77.8, 38.7];

function createBmpPlacements(positions: Position[]) {
  return listPlacements(
    'bmps',
    positions.map((coordinates, index) => ({
      id: `bmp-${index}`,
      location: { type: 'Point', coordinates },
    })),
  );
}

function createProjects(...rings: string[]) {
  return rings.map((ring, index) => ({
    id: `project-${index}`,
    boundary: createPolygon(ring),
    location: null,
  }));
}

function selectProjectFeatures(projects: any[], bounds: Bounds, zoom: number) {
  const selection = createClusterIndex(listPlacements('projects', projects)).selectViewport(
    bounds,
    zoom,
  );
  return createViewportFeatures(selection, {
    projects,
    bmps: [],
    complaints: [],
    bmpTypes: [],
    workItems: [],
    today: '2026-03-01',
  });
}

function createGridPositions(sideCount: number) {
  return Array.from({ length: sideCount ** 2 }, (_, index) =>
    getGridPosition(index % sideCount, Math.floor(index / sideCount)),
  );
}

describe('listPlacements', () => {
  it('places a project without a boundary at its pin, and leaves out one with neither', () => {
    const placements = listPlacements('projects', [
      { id: 'pinned', boundary: null, location: { type: 'Point', coordinates: [-78, 38] } },
      { id: 'unmapped', boundary: null, location: null },
    ]);

    expect(placements).toMatchObject([{ id: 'pinned', position: [-78, 38] }]);
  });
});

describe('selectViewport', () => {
  const gridIndex = createClusterIndex(createBmpPlacements(createGridPositions(60)));

  it.each([5, 12, 16, 20])('counts 3,600 BMPs in at most 200 markers at zoom %d', (zoom) => {
    const { clusters } = gridIndex.selectViewport(TOWN_BOUNDS, zoom);

    expect(clusters.length).toBeLessThanOrEqual(200);
    expect(clusters.reduce((sum, cluster) => sum + cluster.recordCount, 0)).toBe(3600);
  });

  it('leads from the overview of a large map to each BMP at one position', () => {
    const index = createClusterIndex(
      createBmpPlacements(Array(20_000).fill(getGridPosition(0, 0))),
    );

    const [cluster] = index.selectViewport(TOWN_BOUNDS, 10).clusters;
    const [expandedCluster] = index.selectViewport(TOWN_BOUNDS, cluster.expansionZoom).clusters;

    expect(cluster.recordCount).toBe(20_000);
    expect(new Set(expandedCluster.ids).size).toBe(20_000);
  });

  it('finds each BMP of a large map while panning at street level', () => {
    const positions = Array.from({ length: 3000 }, (_, step): Position => [
      -78 + step / 1000,
      38.5,
    ]);
    const index = createClusterIndex(createBmpPlacements(positions), PHONE_REGION_MARGIN_DEGREES);

    const foundIds = positions.flatMap(([longitude]) => {
      const bounds: Bounds = [longitude - 0.0004, 38.499, longitude + 0.0004, 38.501];
      return index.selectViewport(bounds, 18).clusters.flatMap((cluster) => cluster.ids);
    });

    expect(foundIds).toEqual(positions.map((_, step) => `bmp-${step}`));
  });

  it('returns only what is in view', () => {
    const bounds: Bounds = [...getGridPosition(0.5, -0.5), ...getGridPosition(1.5, 0.5)];

    expect(gridIndex.selectViewport(bounds, 18).clusters).toMatchObject([{ ids: ['bmp-1'] }]);
  });

  it('zooms in from a cluster that was merged further to respect the marker limit', () => {
    const { clusters } = gridIndex.selectViewport(TOWN_BOUNDS, 16);

    const expansionZooms = clusters
      .filter((cluster) => cluster.recordCount > 1)
      .map((cluster) => cluster.expansionZoom);

    expect(new Set(expansionZooms)).toEqual(new Set([18]));
  });

  it.each([10, 20])('lists all 300 BMPs at one position in one marker at zoom %d', (zoom) => {
    const index = createClusterIndex(createBmpPlacements(Array(300).fill(getGridPosition(0, 0))));

    const { clusters } = index.selectViewport(TOWN_BOUNDS, zoom);

    expect(clusters).toMatchObject([{ recordCount: 300, expansionZoom: null }]);
    expect(new Set(clusters[0].ids).size).toBe(300);
  });

  it('draws an area whose marker is out of view', () => {
    const projects = createProjects('0,0 8,0 8,8 0,8');

    const selection = selectProjectFeatures(
      projects,
      [...getGridPosition(1, 1), ...getGridPosition(2, 2)],
      19,
    );

    expect(selection).toMatchObject({ markers: [], areas: [{ id: 'project-0' }] });
  });

  it('shows an area that is too small to see as a marker only', () => {
    const projects = createProjects('0,0 1,0 1,1');

    expect(selectProjectFeatures(projects, TOWN_BOUNDS, 10)).toMatchObject({
      markers: [{ recordCount: 1 }],
      areas: [],
    });
  });

  it('finds both of two overlapping areas, the smaller first', () => {
    const projects = createProjects('1,1 3,1 3,3 1,3', '0,0 8,0 8,8 0,8');
    const { areas } = selectProjectFeatures(projects, TOWN_BOUNDS, 16);

    expect(findAreasAt(areas, getGridPosition(2, 2)).map((area) => area.id)).toEqual([
      'project-0',
      'project-1',
    ]);
  });
});

describe('getInitialBounds', () => {
  it('ignores a few far-off positions', () => {
    const positions = createGridPositions(4);

    const bounds = getInitialBounds(createBmpPlacements([[0, 0], [78, 38.5], ...positions]));

    expect(bounds).toEqual(getInitialBounds(createBmpPlacements(positions)));
  });

  it('includes an outlying site in the same county', () => {
    const [, , east] = getInitialBounds(
      createBmpPlacements([...createGridPositions(4), [-77.85, 38.5]]),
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
