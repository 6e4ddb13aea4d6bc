import type { Geometry, Position } from '../geometry';
import { addVertex, convertToShape, createEmptyShape, spliceVertices } from './drawing-shape';
import type { DrawingMode, Shape, VertexAddress } from './drawing-shape';

/** About a centimeter. */
const COORDINATE_DECIMALS = 7;

/** The state of a map editor, for `useReducer`. */
export interface Drawing {
  shape: Shape;
  /** Earlier shapes, oldest first. Empty when there is nothing to undo or to discard. */
  history: Shape[];
  selectedVertex: VertexAddress | null;
  /** What `shape` would become if the vertex that is being dragged were released now. */
  previewShape: Shape | null;
  /** Whether the user tried to save `shape` while it was invalid. */
  isRejected: boolean;
}

export type DrawingAction =
  | { type: 'add'; position: Position }
  | { type: 'drag' | 'move'; vertex: VertexAddress; position: Position }
  | { type: 'select'; vertex: VertexAddress }
  | { type: 'removeSelected' }
  | { type: 'clear'; mode: DrawingMode }
  | { type: 'undo' }
  | { type: 'reject' };

export function createDrawing(geometry: Geometry | null, defaultMode: DrawingMode): Drawing {
  return createState(geometry ? convertToShape(geometry) : createEmptyShape(defaultMode), []);
}

function createState(shape: Shape, history: Shape[]): Drawing {
  return { shape, history, selectedVertex: null, previewShape: null, isRejected: false };
}

function roundPosition(position: Position): Position {
  return position.map((degrees) => Number(degrees.toFixed(COORDINATE_DECIMALS))) as Position;
}

export function reduceDrawing(drawing: Drawing, action: DrawingAction): Drawing {
  const { shape, history, selectedVertex } = drawing;
  const commitShape = (nextShape: Shape): Drawing => createState(nextShape, [...history, shape]);

  switch (action.type) {
    case 'add':
      return commitShape(addVertex(shape, roundPosition(action.position)));
    case 'drag':
      return { ...drawing, previewShape: spliceVertices(shape, action.vertex, 1, action.position) };
    case 'move':
      return commitShape(spliceVertices(shape, action.vertex, 1, roundPosition(action.position)));
    case 'select':
      return { ...drawing, selectedVertex: action.vertex };
    case 'removeSelected':
      return selectedVertex ? commitShape(spliceVertices(shape, selectedVertex, 1)) : drawing;
    case 'clear':
      return commitShape(createEmptyShape(action.mode));
    case 'reject':
      return { ...drawing, isRejected: true };
    case 'undo':
      return createState(history.at(-1) ?? shape, history.slice(0, -1));
  }
}
