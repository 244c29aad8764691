import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Archive from 'lucide-react-native/icons/archive';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { IconSource } from '../components/Icon';
import { TabBar } from '../components/TabBar';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MaintenanceScreen } from '../screens/maintenance/MaintenanceScreen';
import { RecordsScreen } from '../screens/records/list/RecordsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { WarrantiesScreen } from '../screens/warranties/WarrantiesScreen';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<keyof TabRoutes, IconSource> = {
  Home: House,
  Records: Archive,
  Warranties: ShieldCheck,
  Maintenance: CalendarCheck,
  Settings,
};

function renderTabBar({ state, navigation }: BottomTabBarProps) {
  const tabs = state.routes.map(route => ({
    label: route.name,
    icon: TAB_ICONS[route.name as keyof TabRoutes],
    onPress: () => {
      // `useScrollToTop` listens for this event.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      navigation.navigate(route.name);
    },
  }));
  return <TabBar tabs={tabs} selectedIndex={state.index} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Records" component={RecordsScreen} />
      <Tab.Screen name="Warranties" component={WarrantiesScreen} />
      <Tab.Screen name="Maintenance" component={MaintenanceScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
