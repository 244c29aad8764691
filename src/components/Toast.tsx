import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useToast, useVisibleToast } from '../contexts/ToastContext';
import { useBottomInset } from '../theme/layout';
import {
  ANIMATION_DURATION_MS,
  FLOATING_SHADOW,
  SCREEN_MARGIN,
  TAB_BAR_HEIGHT,
} from '../theme/metrics';
import { Icon } from './Icon';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

const ICONS = { success: CircleCheck, error: CircleAlert, info: Info };
const TAB_BAR_GAP = 12;

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN },
});

/** Shows the visible toast above the tab bar or a screen's footer. */
export function Toast() {
  const toast = useVisibleToast();
  const { hideToast } = useToast();
  const bottom = useBottomInset() + TAB_BAR_HEIGHT + TAB_BAR_GAP;
  useAnnouncement(toast?.message);
  if (!toast) return null;

  const { message, type = 'success', action } = toast;
  return (
    <Animated.View
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
      style={[styles.container, { bottom, pointerEvents: action ? 'auto' : 'none' }]}
    >
      <View
        role="status"
        className="min-h-13 flex-row items-center gap-3 rounded-control bg-text px-4"
        style={FLOATING_SHADOW}
      >
        <Icon icon={ICONS[type]} color="background" />
        <Typography color="background" className="flex-1 py-3">
          {message}
        </Typography>
        {action && (
          <Pressable
            role="button"
            aria-label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
            className="min-h-touch min-w-touch items-center justify-center active:opacity-60"
          >
            <Typography variant="strong" color="background">
              {action.label}
            </Typography>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}
