import type { ResourceName, Role } from '@siltline/domain/schemas';
import type { ComponentType } from 'react';
import type { IconType } from 'react-icons';
import type { Params } from 'react-router';

export const SIDEBAR_GROUPS = ['Overview', 'Office', 'Field', 'Data', 'Admin'] as const;

export interface SidebarLink {
  group: (typeof SIDEBAR_GROUPS)[number];
  label: string;
  icon: IconType;
}

export interface PageDefinition {
  /** Without the `/app` prefix: `/projects/:id`. A child's is relative, and empty for the default. */
  path: string;
  loadComponent: () => Promise<ComponentType>;
  /** Other roles see neither the page nor its link. Defaults to all staff. */
  roles?: readonly Role[];
  link?: SidebarLink;
  /** The resource of the record that `:id` names, which is requested while the code loads. */
  resource?: ResourceName;
  /** The page's main `useApiQuery` request, which is also sent while the code loads. */
  getRequest?: (params: Params, searchParams: URLSearchParams) => { path: string; query?: object };
  /** Shown in the page's `Outlet`. A child's code loads together with the page's. */
  children?: PageDefinition[];
}

export function canOpenPage(role: Role, page: PageDefinition): boolean {
  return page.roles?.includes(role) ?? true;
}
