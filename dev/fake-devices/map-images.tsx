import {
  MAX_TILE_OVERZOOM,
  TILE_SIZE,
  getViewportBounds,
  listTileAddresses,
  projectToScreen,
} from '@siltline/domain/map';
import type { TileAddress, Viewport } from '@siltline/domain/map';
import manifest from '@siltline/tiles/manifest.json';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { BaseMap, MapViewPolygon } from '../../frontend/mobile/src/device/map/types';

export type TileUriResolver = (address: TileAddress) => string | undefined;

const GRID_CELL_PIXELS = 64;

function createSvgUri({ width, height }: Viewport, content: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** Stands in for the platform's street map, and moves with the ground. */
export function GridImage({ viewport }: { viewport: Viewport }): ReactElement {
  const { x, y } = projectToScreen([0, 0], viewport);
  const size = GRID_CELL_PIXELS;
  const uri = createSvgUri(
    viewport,
    `<pattern id="grid" patternUnits="userSpaceOnUse" x="${x % size}" y="${y % size}" width="${size}" height="${size}">
      <path d="M0 ${size}V0H${size}" fill="none" stroke="#CBD5E1"/>
    </pattern><rect width="100%" height="100%" fill="url(#grid)"/>`,
  );
  return <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
}

interface TileImagesProps {
  baseMap: BaseMap;
  viewport: Viewport;
  getTileUri: TileUriResolver;
}

/** Draws the bundled tiles for every source, so that it requests nothing. `testID` names the source. */
export function TileImages({ baseMap, viewport, getTileUri }: TileImagesProps): ReactElement[] {
  if (viewport.zoom > manifest.maxZoom + MAX_TILE_OVERZOOM) return [];
  const tileZoom = Math.max(0, Math.min(manifest.maxZoom, Math.round(viewport.zoom)));
  const size = TILE_SIZE * 2 ** (viewport.zoom - tileZoom);
  const origin = projectToScreen([-180, 90], viewport);
  return listTileAddresses(getViewportBounds(viewport), tileZoom).map((address) => (
    <Image
      key={`${address.z}/${address.x}/${address.y}`}
      testID={`${baseMap.source}-tile`}
      source={{ uri: getTileUri(address) }}
      style={{
        position: 'absolute',
        left: origin.x + address.x * size,
        top: origin.y + address.y * size,
        width: size,
        height: size,
      }}
    />
  ));
}

interface PolygonImageProps {
  polygon: MapViewPolygon;
  viewport: Viewport;
}

export function PolygonImage({ polygon, viewport }: PolygonImageProps): ReactElement {
  const { rings, color, label } = polygon;
  const pathData = rings.map((ring) => {
    const points = ring.map((position) => projectToScreen(position, viewport));
    return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
  });
  const uri = createSvgUri(
    viewport,
    `<path d="${pathData.join('')}" fill="${color}" fill-opacity="0.22" fill-rule="evenodd" stroke="${color}" stroke-width="2.5" stroke-linejoin="round"/>`,
  );
  return <Image aria-label={label} source={{ uri }} style={StyleSheet.absoluteFill} />;
}
