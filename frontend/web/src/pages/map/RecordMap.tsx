import type { ViewOf } from '@siltline/domain/schemas';
import type { ReactNode } from 'react';

export function RecordMap<Name extends 'projects' | 'bmps' | 'complaints'>(_props: {
  resource: Name;
  record: ViewOf<Name>;
}): ReactNode {
  return null;
}
