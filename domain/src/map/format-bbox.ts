import type { Bounds } from '../geometry';

/** The text that `bboxSchema` reads. It has its own file so that pages can use it without zod. */
export function formatBbox(bounds: Bounds): string {
  return bounds.map((degrees) => degrees.toFixed(7)).join();
}
