import { hasBoundsOverlap } from '@siltline/domain/geometry';
import type { Bounds } from '@siltline/domain/geometry';
import { TILE_SIZE } from '@siltline/domain/map';
import type { TileAddress } from '@siltline/domain/map';
import { geoMercator, geoPath } from 'd3-geo';
import sharp from 'sharp';
import { drawLabels } from './draw-labels';
import { OUTLINES } from './outlines';
import type { Outline } from './outlines';

const COLORS = {
  water: '#CFE0F5',
  land: '#F1F5F9',
  majorBorder: '#94A3B8',
  minorBorder: '#CBD5E1',
  label: '#586779',
};

const MIN_ZOOMS = { stateBorders: 3, countyBorders: 6 };

function createPathData(outlines: Outline[], { z, x, y }: TileAddress): string {
  const worldSize = TILE_SIZE * 2 ** z;
  // Clipping just outside the tile keeps the stroke of the cut edge out of view.
  const [minPixel, maxPixel] = [-2, TILE_SIZE + 2];
  const projection = geoMercator()
    .scale(worldSize / (2 * Math.PI))
    .translate([worldSize / 2 - x * TILE_SIZE, worldSize / 2 - y * TILE_SIZE])
    .precision(0)
    .clipExtent([
      [minPixel, minPixel],
      [maxPixel, maxPixel],
    ]);
  const tileBounds: Bounds = [
    ...projection.invert!([0, TILE_SIZE])!,
    ...projection.invert!([TILE_SIZE, 0])!,
  ];
  return outlines
    .filter((outline) => hasBoundsOverlap(outline.bounds, tileBounds))
    .map((outline) => geoPath(projection)(outline.geometry) ?? '')
    .join('');
}

export function drawTile(address: TileAddress): Promise<Buffer> {
  const land = createPathData(OUTLINES.landmasses, address);
  const counties =
    address.z >= MIN_ZOOMS.countyBorders ? createPathData(OUTLINES.countyBorders, address) : '';
  const states =
    address.z >= MIN_ZOOMS.stateBorders ? createPathData(OUTLINES.stateBorders, address) : '';

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${TILE_SIZE}">
    <rect width="100%" height="100%" fill="${COLORS.water}"/>
    <path d="${land}" fill="${COLORS.land}" stroke="${COLORS.majorBorder}" stroke-width="0.7"/>
    <path d="${counties}" fill="none" stroke="${COLORS.minorBorder}"/>
    <path d="${states}" fill="none" stroke="${COLORS.majorBorder}"/>
    <g font-family="sans-serif" font-size="10" text-anchor="middle" fill="${COLORS.label}">
      ${drawLabels(address)}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().png({ colors: 16, dither: 0 }).toBuffer();
}
