import type { Position } from '@siltline/domain/geometry';
import { useState } from 'react';
import { useDependencies } from '../../dependencies';

export interface Origin {
  status: 'idle' | 'locating' | 'denied' | 'unavailable' | 'located';
  position?: Position;
}

/** Where the due list measures distances from. It is read on request, so rows never move by themselves. */
export function useOrigin(): { origin: Origin; locateOrigin: () => Promise<void> } {
  const { location } = useDependencies();
  const [origin, setOrigin] = useState<Origin>({ status: 'idle' });

  async function locateOrigin(): Promise<void> {
    setOrigin({ ...origin, status: 'locating' });
    if (!(await location.requestPermission())) return setOrigin({ status: 'denied' });
    const fix = (await location.getRecentPosition()) ?? (await location.getCurrentPosition());
    setOrigin(
      fix
        ? { status: 'located', position: [fix.longitude, fix.latitude] }
        : { status: 'unavailable' },
    );
  }

  return { origin, locateOrigin };
}
