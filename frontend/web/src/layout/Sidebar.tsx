import clsx from 'clsx';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import { Logo } from '../components/ui/Logo';
import { SIDEBAR_GROUPS, canOpenPage } from '../routing/page-definition';
import { PAGES } from '../routing/pages';
import { useSession } from '../session/SessionProvider';

function getLinkClasses({ isActive }: { isActive: boolean }): string {
  return clsx(
    'flex h-7 items-center gap-2.5 whitespace-nowrap rounded-lg px-2.5 focus-visible:-outline-offset-2',
    isActive ? 'bg-primary-tint font-medium text-primary-pressed' : 'hover:bg-input',
  );
}

interface SidebarProps {
  className: string;
  onNavigate: () => void;
}

export function Sidebar({ className, onNavigate }: SidebarProps): ReactElement {
  const { user, settings } = useSession();
  const links = PAGES.flatMap((page) =>
    page.link && canOpenPage(user.role, page) ? { ...page.link, path: page.path } : [],
  );
  const groups = SIDEBAR_GROUPS.map((name) => ({
    name,
    links: links.filter((link) => link.group === name),
  })).filter((group) => group.links.length > 0);

  return (
    <aside
      aria-label="Sidebar"
      className={clsx(
        'fixed inset-y-0 left-0 z-30 flex w-56 flex-col border-r bg-card print:hidden',
        className,
      )}
    >
      <div className="flex h-14 shrink-0 items-center gap-2.5 px-4">
        <Logo size={32} />
        <div className="min-w-0">
          <p className="text-base font-bold leading-5">Siltline</p>
          <p title={settings.organizationName} className="truncate text-xs text-secondary">
            {settings.organizationName}
          </p>
        </div>
      </div>
      <nav aria-label="Main" className="space-y-3 overflow-y-auto px-3 py-2">
        {groups.map((group, index) => (
          <div key={group.name}>
            {index > 0 && (
              <p className="mb-0.5 px-2.5 text-xs font-semibold text-secondary">{group.name}</p>
            )}
            <ul>
              {group.links.map(({ path, label, icon: Icon }) => (
                <li key={path}>
                  <NavLink to={path} className={getLinkClasses} onClick={onNavigate}>
                    <Icon aria-hidden size={17} className="shrink-0 opacity-80" />
                    {label}
                  </NavLink>
                </li>
              ))}
            </ul>
          </div>
        ))}
      </nav>
    </aside>
  );
}
