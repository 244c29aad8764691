import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useSettings } from '../hooks/useSettings';
import { DraftRecoverySheet } from '../screens/capture/DraftRecoverySheet';
import { SomethingBrokeScreen } from '../screens/home/SomethingBrokeScreen';
import { TaskDetailScreen } from '../screens/maintenance/TaskDetailScreen';
import { TaskEditorScreen } from '../screens/maintenance/TaskEditorScreen';
import { RecordPhotosScreen } from '../screens/photos/RecordPhotosScreen';
import { FirstLaunchScreen } from '../screens/plans/FirstLaunchScreen';
import { PlansScreen } from '../screens/plans/PlansScreen';
import { RecordDetailScreen } from '../screens/records/detail/RecordDetailScreen';
import { ReminderCoordinator } from '../screens/reminders/ReminderCoordinator';
import { CategoriesScreen } from '../screens/settings/CategoriesScreen';
import { ExportScreen } from '../screens/settings/ExportScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { RestoreScreen } from '../screens/settings/RestoreScreen';
import { TermsScreen } from '../screens/settings/TermsScreen';
import { useColors } from '../theme/colors';
import { useIsDarkTheme } from '../theme/ThemeProvider';
import { DraftNavigator } from './DraftNavigator';
import { PHOTO_VIEWER_OPTIONS, STACK_OPTIONS } from './screenOptions';
import { TabNavigator } from './TabNavigator';
import type { RootRoutes } from './types';

const Stack = createNativeStackNavigator<RootRoutes>();

function useNavigationTheme(): Theme {
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  const { background } = useColors();
  return useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );
}

export function RootNavigator() {
  const { hasCompletedFirstLaunch } = useSettings();
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {hasCompletedFirstLaunch ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <Stack.Screen name="FirstLaunch" component={FirstLaunchScreen} />
        )}
        <Stack.Screen name="Draft" component={DraftNavigator} />
        <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
        <Stack.Screen
          name="RecordPhotos"
          component={RecordPhotosScreen}
          options={PHOTO_VIEWER_OPTIONS}
        />
        <Stack.Screen name="SomethingBroke" component={SomethingBrokeScreen} />
        <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
        <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
        <Stack.Screen name="Plans" component={PlansScreen} />
        <Stack.Screen name="Categories" component={CategoriesScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
      </Stack.Navigator>
      <DraftRecoverySheet />
      <ReminderCoordinator />
    </NavigationContainer>
  );
}
