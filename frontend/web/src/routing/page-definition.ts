import type { Role } from '@siltline/domain/schemas';
import type { ComponentType } from 'react';
import type { IconType } from 'react-icons';
import type { RouteObject } from 'react-router';

export const SIDEBAR_GROUPS = ['Overview', 'Office', 'Field', 'Data', 'Admin'] as const;

export interface SidebarLink {
  group: (typeof SIDEBAR_GROUPS)[number];
  label: string;
  icon: IconType;
}

export interface PageDefinition {
  /** Absolute, without the `/app` prefix: `/projects/:id`. */
  path: string;
  loadComponent: () => Promise<ComponentType>;
  /** Other roles see neither the page nor its link. Defaults to all staff. */
  roles?: readonly Role[];
  link?: SidebarLink;
}

export function canOpenPage(role: Role, page: PageDefinition): boolean {
  return page.roles?.includes(role) ?? true;
}

export function createRoute(page: PageDefinition): RouteObject {
  // With the object form of `lazy`, a failed import renders a blank page and no error boundary.
  const loadRoute = async (): Promise<{ Component: ComponentType }> => ({
    Component: await page.loadComponent(),
  });
  return { path: page.path, lazy: loadRoute, handle: page };
}
