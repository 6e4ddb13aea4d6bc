import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components';
import type { IconName } from '../components';
import { ContactsTabScreen } from '../screens/contacts/ContactsTabScreen';
import { InspectionsTabScreen } from '../screens/inspections/InspectionsTabScreen';
import { MapTabScreen } from '../screens/map/MapTabScreen';
import { MoreTabScreen } from '../screens/more/MoreTabScreen';
import { ProjectsTabScreen } from '../screens/projects/ProjectsTabScreen';
import { usePalette } from '../theme/use-palette';
import type { TabParamList } from './param-list';
import { renderScreenLayout } from './screen-layout';

const TAB_BAR_HEIGHT = 58;

const TABS: { name: keyof TabParamList; icon: IconName; component: ComponentType }[] = [
  { name: 'Projects', icon: 'business-outline', component: ProjectsTabScreen },
  { name: 'Map', icon: 'map-outline', component: MapTabScreen },
  { name: 'Inspections', icon: 'clipboard-outline', component: InspectionsTabScreen },
  { name: 'Contacts', icon: 'people-outline', component: ContactsTabScreen },
  { name: 'More', icon: 'menu-outline', component: MoreTabScreen },
];

const Tab = createBottomTabNavigator<TabParamList>();

export function HomeTabs(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const tabWidth = useWindowDimensions().width / TABS.length;
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerTitleAlign: 'left',
        headerTitleStyle: { fontSize: 22, fontWeight: '700' },
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarLabelPosition: 'below-icon',
        // At 360 dp the longest label fits only when it extends into the tab's padding.
        tabBarLabelStyle: { fontSize: 11, minWidth: tabWidth },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} /> }}
        />
      ))}
    </Tab.Navigator>
  );
}
