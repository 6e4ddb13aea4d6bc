import { createBrowserRouter } from 'react-router';
import type { DataRouter } from 'react-router';
import { LoadingState } from '../components/ui/States';
import { AppLayout } from '../layout/AppLayout';
import { ErrorPage, NotFoundPage } from '../layout/ErrorPages';
import { SessionGate } from '../session/SessionGate';
import { createRoute } from './page-definition';
import { PAGES } from './pages';

export function createRouter(): DataRouter {
  const pageRoutes = {
    // A page that fails leaves the sidebar usable.
    ErrorBoundary: ErrorPage,
    HydrateFallback: LoadingState,
    children: [...PAGES.map(createRoute), { path: '*', Component: NotFoundPage }],
  };
  return createBrowserRouter(
    [
      {
        Component: SessionGate,
        ErrorBoundary: ErrorPage,
        children: [{ Component: AppLayout, children: [pageRoutes] }],
      },
    ],
    { basename: import.meta.env.BASE_URL },
  );
}
