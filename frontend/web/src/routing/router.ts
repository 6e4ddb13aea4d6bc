import { createBrowserRouter } from 'react-router';
import type { DataRouter, RouteObject } from 'react-router';
import { LoadingState } from '../components/ui/States';
import { AppLayout } from '../layout/AppLayout';
import { ErrorPage, NotFoundPage } from '../layout/ErrorPages';
import type { Authentication } from '../session/authentication';
import { SessionGate } from '../session/SessionGate';
import type { PageDefinition } from './page-definition';
import { PAGES } from './pages';
import { prefetchPageData } from './prefetch';

function createRoute(page: PageDefinition, authentication: Authentication): RouteObject {
  return {
    path: page.path,
    handle: page,
    // With the object form of `lazy`, a failed import renders a blank page and no error boundary.
    lazy: async () => ({ Component: await page.loadComponent() }),
    loader: (loaderArguments) => prefetchPageData(authentication, page, loaderArguments),
    // A page that is already shown sends its own requests.
    shouldRevalidate: () => false,
    children: page.children?.map((child) => createRoute(child, authentication)),
  };
}

export function createRouter(authentication: Authentication): DataRouter {
  const pageRoutes = {
    // A page that fails leaves the sidebar usable.
    ErrorBoundary: ErrorPage,
    HydrateFallback: LoadingState,
    children: [
      ...PAGES.map((page) => createRoute(page, authentication)),
      { path: '*', Component: NotFoundPage },
    ],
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
