import { readFileSync } from 'node:fs';
import { calculateBounds, getPolygons } from '@siltline/domain/geometry';
import type { AreaGeometry, Bounds, Position } from '@siltline/domain/geometry';
import { geoArea, geoCentroid } from 'd3-geo';
import type { GeoGeometryObjects } from 'd3-geo';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

type Atlas<Name extends string> = Topology<Record<Name, GeometryCollection<{ name: string }>>>;

/** ISO 3166 numeric codes of the countries that the more detailed Census outlines replace. */
const CENSUS_COUNTRY_CODES = ['840', '630'];

function readAtlas<Name extends string>(modulePath: string): Atlas<Name> {
  return JSON.parse(readFileSync(require.resolve(modulePath), 'utf8'));
}

const world = readAtlas<'countries'>('world-atlas/countries-50m.json');
const census = readAtlas<'nation' | 'states' | 'counties'>('us-atlas/counties-10m.json');

export interface Label {
  name: string;
  position: Position;
}

/** Largest area first. */
function listLabels(objectName: 'states' | 'counties'): Label[] {
  return feature(census, census.objects[objectName])
    .features.sort((first, second) => geoArea(second) - geoArea(first))
    .map((area) => ({
      name: area.properties.name,
      position: geoCentroid(area),
    }));
}

/** One landmass or border line. `bounds` lets a tile skip those that lie elsewhere. */
export interface Outline {
  geometry: GeoGeometryObjects;
  bounds: Bounds;
}

function listBorders(objectName: 'states' | 'counties'): Outline[] {
  const borders = mesh(census, census.objects[objectName], (first, second) => first !== second);
  return borders.coordinates.map((coordinates) => ({
    geometry: { type: 'LineString', coordinates },
    bounds: calculateBounds(coordinates as Position[]),
  }));
}

function listLandmasses(): Outline[] {
  const otherCountries = feature(world, world.objects.countries).features.filter(
    (country) => !CENSUS_COUNTRY_CODES.includes(String(country.id)),
  );
  return [...otherCountries, ...feature(census, census.objects.nation).features]
    .flatMap((country) => getPolygons(country.geometry as AreaGeometry))
    .map((coordinates) => ({
      geometry: { type: 'Polygon', coordinates },
      bounds: calculateBounds(coordinates.flat()),
    }));
}

/** Both sources are in the public domain. */
export const OUTLINE_ATTRIBUTION = 'Natural Earth, U.S. Census Bureau';

export const OUTLINES = {
  landmasses: listLandmasses(),
  stateBorders: listBorders('states'),
  countyBorders: listBorders('counties'),
  stateLabels: listLabels('states'),
  countyLabels: listLabels('counties'),
};
