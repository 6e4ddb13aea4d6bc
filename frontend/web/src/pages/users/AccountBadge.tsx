import type { User } from '@siltline/domain/schemas';
import type { ReactElement } from 'react';
import { Badge } from '../../components';

export function AccountBadge({ user }: { user: User }): ReactElement {
  return user.active ? <Badge tone="success">Active</Badge> : <Badge>Deactivated</Badge>;
}
