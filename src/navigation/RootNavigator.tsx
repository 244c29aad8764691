import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useSettings } from '../hooks/useSettings';
import { DraftRecoverySheet } from '../screens/capture/DraftRecoverySheet';
import { RecordPhotosScreen } from '../screens/photos/RecordPhotosScreen';
import { FirstLaunchScreen } from '../screens/plans/FirstLaunchScreen';
import { PlansScreen } from '../screens/plans/PlansScreen';
import { RecordDetailScreen } from '../screens/records/detail/RecordDetailScreen';
import { useColors } from '../theme/colors';
import { DraftNavigator } from './DraftNavigator';
import { PHOTO_VIEWER_OPTIONS, STACK_OPTIONS } from './screenOptions';
import { TabNavigator } from './TabNavigator';
import type { RootRoutes } from './types';

const Stack = createNativeStackNavigator<RootRoutes>();

function useNavigationTheme(): Theme {
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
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
        <Stack.Screen name="Plans" component={PlansScreen} />
      </Stack.Navigator>
      <DraftRecoverySheet />
    </NavigationContainer>
  );
}
