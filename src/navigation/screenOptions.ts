import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { ANIMATION_DURATION_MS } from '../theme/metrics';

/** No screen is a native modal: it would cover the sheets and the toast, and can fail a purchase. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** Swipe-back would conflict with swiping between photos. */
export const PHOTO_VIEWER_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  animationDuration: ANIMATION_DURATION_MS,
  gestureEnabled: false,
};
