import {
  describeGeometry,
  formatBbox,
  getDisplayBounds,
  getRecordGeometry,
} from '@siltline/domain/map';
import type { MapLayer } from '@siltline/domain/map';
import type { ViewOf } from '@siltline/domain/schemas';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { GeometryMap } from './GeometryMap';

interface RecordMapProps {
  resource: MapLayer;
  record: ViewOf<MapLayer>;
}

export function RecordMap({ resource, record }: RecordMapProps): ReactNode {
  const geometry = getRecordGeometry(record);
  if (!geometry) return null;
  return (
    <>
      <GeometryMap
        layer={resource}
        status={record.status}
        geometry={geometry}
        projectId={'projectId' in record ? record.projectId : null}
      />
      <div className="mt-2 flex flex-wrap justify-between gap-x-4">
        <span className="tabular-nums">{describeGeometry(geometry)}</span>
        <Link
          className="link print:hidden"
          to={`/map?bbox=${formatBbox(getDisplayBounds(geometry))}`}
        >
          Show on the map
        </Link>
      </div>
    </>
  );
}
