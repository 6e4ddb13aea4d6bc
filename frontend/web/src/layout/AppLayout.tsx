import clsx from 'clsx';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { IoMenuOutline } from 'react-icons/io5';
import { Outlet, ScrollRestoration, useMatches, useNavigation } from 'react-router';
import { IconButton } from '../components/ui/Button';
import { LoadingBar } from '../components/ui/LoadingBar';
import { canOpenPage } from '../routing/page-definition';
import type { PageDefinition } from '../routing/page-definition';
import { useSession } from '../session/SessionProvider';
import { AccountControls } from './AccountControls';
import { ForbiddenPage } from './ErrorPages';
import { GlobalSearch } from './GlobalSearch';
import { OfflineNotice } from './OfflineNotice';
import { Sidebar } from './Sidebar';

export function AppLayout(): ReactElement {
  const { user } = useSession();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isNavigating = useNavigation().state === 'loading';
  const isForbidden = useMatches().some(
    ({ handle }) => handle && !canOpenPage(user.role, handle as PageDefinition),
  );

  return (
    <div className="lg:pl-56 print:pl-0">
      <a
        href="#main"
        className="link fixed left-2 top-2 z-50 -translate-y-20 rounded-xl bg-card p-3 focus:translate-y-0 print:hidden"
      >
        Skip to content
      </a>
      <Sidebar
        className={clsx('max-lg:top-14 max-lg:shadow-xl', !isMenuOpen && 'max-lg:hidden')}
        onNavigate={() => setIsMenuOpen(false)}
      />
      <header className="sticky top-0 z-20 print:hidden">
        <div className="flex h-14 items-center gap-3 border-b bg-card px-4 lg:px-6">
          <IconButton
            icon={IoMenuOutline}
            label="Menu"
            aria-expanded={isMenuOpen}
            className="lg:hidden"
            onClick={() => setIsMenuOpen(!isMenuOpen)}
          />
          <GlobalSearch />
          <AccountControls />
        </div>
        {isNavigating && <LoadingBar />}
        <OfflineNotice />
      </header>
      <main id="main" className="isolate mx-auto max-w-[100rem] p-4 lg:p-6">
        {isForbidden ? <ForbiddenPage /> : <Outlet />}
      </main>
      <ScrollRestoration />
    </div>
  );
}
