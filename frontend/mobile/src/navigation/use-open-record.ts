import { StackActions } from '@react-navigation/native';
import type { ResourceName } from '@siltline/domain/schemas';
import { useCallback } from 'react';
import { useAppNavigation } from './param-list';
import type { RouteName } from './param-list';

const FORM_ROUTES: Partial<Record<ResourceName, RouteName>> = {
  settings: 'OrganizationSettings',
  users: 'UserForm',
  'bmp-types': 'BmpTypeForm',
  'loading-rates': 'LoadingRateForm',
  watersheds: 'WatershedForm',
  'fee-types': 'FeeTypeForm',
  'bond-types': 'BondTypeForm',
  templates: 'TemplateEditor',
  contacts: 'ContactForm',
  projects: 'ProjectForm',
  submittals: 'SubmittalForm',
  fees: 'FeeForm',
  bonds: 'BondForm',
  bmps: 'BmpForm',
  inspections: 'InspectionForm',
  'work-items': 'WorkItemForm',
  complaints: 'ComplaintForm',
  comments: 'CommentForm',
};

const DETAIL_ROUTES: Partial<Record<ResourceName, RouteName>> = {
  contacts: 'ContactDetail',
  projects: 'ProjectDetail',
  bmps: 'BmpDetail',
};

export function getFormRoute(resource: ResourceName): RouteName | undefined {
  return FORM_ROUTES[resource];
}

/** Returns a function that opens a record's detail screen, or its form when it has none. */
export function useOpenRecord(): (resource: ResourceName, id: string) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (resource, id) => {
      const route = DETAIL_ROUTES[resource] ?? FORM_ROUTES[resource];
      // After the first tap of a double tap, the calling screen is no longer focused.
      if (route && navigation.isFocused()) navigation.dispatch(StackActions.push(route, { id }));
    },
    [navigation],
  );
}
