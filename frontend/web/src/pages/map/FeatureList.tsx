import { describeFeature } from '@siltline/domain/map';
import type { FeatureSummary } from '@siltline/domain/map';
import { formatCount } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { StatusBadge, getRecordPath } from '../../components';

/** The content of a popup. */
export function FeatureList({ features }: { features: FeatureSummary[] }): ReactElement {
  return (
    <>
      {features.length > 1 && (
        <div className="px-4 pt-3 text-caption font-semibold text-secondary">
          {formatCount(features.length, 'record')} here
        </div>
      )}
      <ul aria-label="Records here" className="max-h-72 divide-y overflow-y-auto">
        {features.map((feature) => (
          <li key={feature.id} className="py-3 pl-4 pr-6">
            <Link className="link font-semibold" to={getRecordPath(feature.layer, feature.id)}>
              {feature.name}
            </Link>
            <div className="mt-1.5 flex flex-wrap items-center gap-x-2 gap-y-1.5 text-secondary">
              {describeFeature(feature)}
              <StatusBadge status={feature.status} />
            </div>
          </li>
        ))}
      </ul>
    </>
  );
}
