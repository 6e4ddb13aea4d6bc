import type { ReactElement } from 'react';
import { Notice } from '../../components';
import { useDependencies } from '../../dependencies';
import type { Origin } from './use-origin';

export function OriginNotice({
  status,
  onRetry,
}: {
  status: Origin['status'];
  onRetry: () => void;
}): ReactElement | null {
  const { links } = useDependencies();
  switch (status) {
    case 'locating':
      return <Notice message="Finding your location…" />;
    case 'denied':
      return (
        <Notice
          tone="warning"
          message="Location access is off, so the list is in order of urgency."
          action={{ label: 'Open Settings', onPress: () => links.openSettings() }}
        />
      );
    case 'unavailable':
      return (
        <Notice
          tone="warning"
          message="Your location was not found, so the list is in order of urgency."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      );
    default:
      return null;
  }
}
