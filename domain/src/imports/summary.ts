import Big from 'big.js';
import { dequal } from 'dequal';
import type { Geometry } from '../geometry';
import { getDefinition } from '../resources';
import { getFieldValue } from '../schemas';
import type { AnyRecord } from '../schemas';
import type { ImportWrite } from './change-set';
import type { ImportResult } from './result';

export interface AcceptedRow {
  rowNumber: number;
  record: AnyRecord;
  /** The area that the row states. */
  acres: number | null;
}

/** About 100 miles of latitude. */
const OUTLIER_DEGREES = 1.5;

export function sumAreas(rows: AcceptedRow[]): ImportResult['area'] {
  const areas = rows.flatMap(({ acres }) => acres ?? []);
  const totalAcres = areas.reduce((sum, acres) => sum.plus(acres), new Big(0)).toNumber();
  return { rowCount: areas.length, totalAcres };
}

export function countUpdatedFields(writes: ImportWrite[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const { resource, record, previous } of writes) {
    if (!previous) continue;
    for (const field of Object.keys(getDefinition(resource).schema.shape)) {
      if (dequal(getFieldValue(previous, field), getFieldValue(record, field))) continue;
      counts[field] = (counts[field] ?? 0) + 1;
    }
  }
  return counts;
}

function getMedian(values: number[]): number {
  return Float64Array.from(values).sort()[Math.floor(values.length / 2)] ?? 0;
}

export function findOutlierRowNumbers(rows: AcceptedRow[]): number[] {
  const points = rows.flatMap(({ rowNumber, record }) => {
    const location = getFieldValue(record, 'location') as Geometry | null | undefined;
    if (location?.type !== 'Point') return [];
    return { rowNumber, longitude: location.coordinates[0], latitude: location.coordinates[1] };
  });
  const medianLongitude = getMedian(points.map(({ longitude }) => longitude));
  const medianLatitude = getMedian(points.map(({ latitude }) => latitude));
  const longitudeScale = Math.cos((medianLatitude * Math.PI) / 180);
  return points
    .filter(
      ({ longitude, latitude }) =>
        Math.hypot((longitude - medianLongitude) * longitudeScale, latitude - medianLatitude) >
        OUTLIER_DEGREES,
    )
    .map(({ rowNumber }) => rowNumber);
}
