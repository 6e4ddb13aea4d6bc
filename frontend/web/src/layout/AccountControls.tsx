import { formatEnumValue } from '@siltline/domain/text';
import type { ReactElement } from 'react';
import { IoLogOutOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { Avatar } from '../components/ui/Avatar';
import { IconButton } from '../components/ui/Button';
import { useApiClient } from '../session/authentication';
import { useSession } from '../session/SessionProvider';

export function AccountControls(): ReactElement {
  const { user } = useSession();
  const apiClient = useApiClient();
  return (
    <div className="ml-auto flex items-center gap-1">
      <Link
        to="/account"
        title="Your account"
        className="flex items-center gap-2 rounded-xl px-2 py-1 hover:bg-input"
      >
        <Avatar name={user.displayName} />
        <span className="max-w-44 max-sm:sr-only">
          <span className="block truncate text-caption font-semibold">{user.displayName}</span>
          <span className="block text-xs text-secondary">{formatEnumValue(user.role)}</span>
        </span>
      </Link>
      <IconButton icon={IoLogOutOutline} label="Sign out" onClick={() => apiClient.signOut()} />
    </div>
  );
}
