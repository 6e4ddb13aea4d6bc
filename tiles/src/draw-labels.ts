import { TILE_SIZE, projectToWorld } from '@siltline/domain/map';
import type { TileAddress } from '@siltline/domain/map';
import { OUTLINES } from './outlines';
import type { Label } from './outlines';

const CHARACTER_WIDTH = 7;
const LINE_HEIGHT = 14;

/** `x` and `y` are its center, in world pixels. */
interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface LabelBox extends Box {
  name: string;
}

function hasOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

/** Leaves out each label that would overlap an earlier one. */
function layOutLabels(labels: Label[], zoom: number): LabelBox[] {
  const boxes: LabelBox[] = [];
  for (const { name, position } of labels) {
    const width = name.length * CHARACTER_WIDTH;
    const box = { name, ...projectToWorld(position, zoom), width, height: LINE_HEIGHT };
    if (!boxes.some((other) => hasOverlap(box, other))) boxes.push(box);
  }
  return boxes;
}

const LABEL_BOXES_BY_ZOOM: Record<number, LabelBox[]> = {
  5: layOutLabels(OUTLINES.stateLabels, 5),
  6: layOutLabels(OUTLINES.stateLabels, 6),
  7: layOutLabels(OUTLINES.stateLabels, 7),
  8: layOutLabels(OUTLINES.countyLabels, 8),
};

/** The SVG `text` elements of the labels that reach into a tile. */
export function drawLabels({ z, x, y }: TileAddress): string {
  const [left, top] = [x * TILE_SIZE, y * TILE_SIZE];
  const tileBox = {
    x: left + TILE_SIZE / 2,
    y: top + TILE_SIZE / 2,
    width: TILE_SIZE,
    height: TILE_SIZE,
  };
  return (LABEL_BOXES_BY_ZOOM[z] ?? [])
    .filter((box) => hasOverlap(box, tileBox))
    .map(
      (box) =>
        `<text x="${Math.round(box.x) - left}" y="${Math.round(box.y) - top}" dy="3">${box.name}</text>`,
    )
    .join('');
}
