import type { Geometry } from '../../src/geometry';
import { createDrawing, reduceDrawing, summarizeDrawing } from '../../src/map';
import type { DrawingAction, DrawingMode } from '../../src/map';
import { createMultiPolygon, createPolygon, getGridPosition } from '../geometry/shapes';

/** Multiples of 8 on the grid have at most seven decimals, so the editor's rounding keeps them. */
const SQUARE = '0,0 80,0 80,80 0,80';
const HOLE = '16,16 32,16 32,32';

function applyActions(
  geometry: Geometry | null,
  actions: DrawingAction[],
  mode: DrawingMode = 'area',
) {
  const drawing = actions.reduce(reduceDrawing, createDrawing(geometry, mode));
  return { ...drawing, ...summarizeDrawing(drawing) };
}

function createAddAction(x: number, y: number): DrawingAction {
  return { type: 'add', position: getGridPosition(x, y) };
}

function createAddress(vertexIndex: number, ringIndex = 0, polygonIndex = 0) {
  return { polygonIndex, ringIndex, vertexIndex };
}

it('traces a new outline in the order of its vertices', () => {
  const actions = [
    createAddAction(0, 0),
    createAddAction(80, 0),
    createAddAction(80, 80),
    createAddAction(40, 8),
  ];

  expect(applyActions(null, actions).geometry).toEqual(createPolygon('0,0 80,0 80,80 40,8'));
});

it('adds a vertex to the nearest edge of a saved outline', () => {
  const { geometry } = applyActions(createPolygon(SQUARE), [createAddAction(88, 40)]);

  expect(geometry).toEqual(createPolygon('0,0 80,0 88,40 80,80 0,80'));
});

it('keeps the other parts, the holes and their precision when a vertex moves', () => {
  const area = createMultiPolygon(['101,1 103,1 103,3'], [SQUARE, HOLE]);

  const { geometry } = applyActions(area, [
    { type: 'move', vertex: createAddress(0, 1, 1), position: getGridPosition(8, 8) },
  ]);

  expect(geometry).toEqual(createMultiPolygon(['101,1 103,1 103,3'], [SQUARE, '8,8 32,16 32,32']));
});

it('undoes a whole drag in one step', () => {
  const vertex = createAddress(2);

  const { geometry, history } = applyActions(createPolygon(SQUARE), [
    { type: 'drag', vertex, position: getGridPosition(88, 88) },
    { type: 'move', vertex, position: getGridPosition(96, 96) },
    { type: 'undo' },
  ]);

  expect(geometry).toEqual(createPolygon(SQUARE));
  expect(history).toEqual([]);
});

it('removes the selected vertex', () => {
  const { geometry } = applyActions(createPolygon(SQUARE), [
    { type: 'select', vertex: createAddress(0) },
    { type: 'removeSelected' },
  ]);

  expect(geometry).toEqual(createPolygon('80,0 80,80 0,80'));
});

it('restores a cleared area with its hole', () => {
  const area = createPolygon(SQUARE, HOLE);

  expect(applyActions(area, [{ type: 'clear', mode: 'point' }, { type: 'undo' }]).geometry).toEqual(
    area,
  );
});

it('replaces a pin instead of adding a second one', () => {
  const { geometry } = applyActions(null, [createAddAction(0, 0), createAddAction(8, 8)], 'point');

  expect(geometry).toEqual({ type: 'Point', coordinates: getGridPosition(8, 8) });
});

it('shows the reason and no acreage for an outline that crosses itself', () => {
  const actions = [
    createAddAction(0, 0),
    createAddAction(8, 8),
    createAddAction(8, 0),
    createAddAction(0, 8),
  ];

  expect(applyActions(null, actions)).toMatchObject({
    headline: '4 vertices',
    error: 'The boundary crosses itself. Move a vertex to fix it.',
    isValid: false,
  });
});
