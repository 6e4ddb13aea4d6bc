import type { NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { BmpParams } from '../screens/bmps/routes';
import type { ComplaintParams } from '../screens/complaints/routes';
import type { ContactParams } from '../screens/contacts/routes';
import type { FinanceParams } from '../screens/finance/routes';
import type { InspectionParams } from '../screens/inspections/routes';
import type { LoadFactorParams } from '../screens/load-factors/routes';
import type { MapParams } from '../screens/map/routes';
import type { MoreParams } from '../screens/more/routes';
import type { PlanParams } from '../screens/plans/routes';
import type { ProjectParams } from '../screens/projects/routes';
import type { ReportParams } from '../screens/reports/routes';
import type { TemplateParams } from '../screens/templates/routes';
import type { UserParams } from '../screens/users/routes';
import type { WorkItemParams } from '../screens/work-items/routes';

export type TabParamList = {
  Projects: undefined;
  Map: undefined;
  Inspections: undefined;
  Contacts: undefined;
  More: undefined;
};

export type RootParamList = {
  Home: NavigatorScreenParams<TabParamList> | undefined;
} & ProjectParams &
  PlanParams &
  ContactParams &
  InspectionParams &
  MapParams &
  ReportParams &
  BmpParams &
  WorkItemParams &
  ComplaintParams &
  UserParams &
  TemplateParams &
  LoadFactorParams &
  FinanceParams &
  MoreParams;

export type RouteName = keyof RootParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootParamList, Name>;

export type AppNavigation = NativeStackNavigationProp<RootParamList>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
