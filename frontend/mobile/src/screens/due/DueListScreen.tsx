import type { ReactElement } from 'react';
import { DueList } from './DueList';

export function DueListScreen(): ReactElement {
  return <DueList />;
}
