import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type PropsWithChildren } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../theme/layout';
import { ANIMATION_DURATION_MS } from '../../theme/metrics';
import { Typography } from '../Typography';
import { useSheetRegistration } from './SheetHost';

const TOP_MARGIN = 16;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };
const ENTERING_ANIMATION = FadeIn.duration(ANIMATION_DURATION_MS);
const EXITING_ANIMATION = FadeOut.duration(ANIMATION_DURATION_MS);

function SheetBackground({ style }: Pick<ViewProps, 'style'>) {
  return (
    <View style={style}>
      <View className="flex-1 rounded-t-sheet bg-surface" />
    </View>
  );
}

function SheetHandle() {
  return <View className="mb-3 mt-2.5 h-1 w-10 self-center rounded-full bg-border" />;
}

interface SheetProps {
  title: string;
  /** Keeps `title` for screen readers only, when the content has its own heading. */
  isTitleHidden?: boolean;
  /** Fills the screen and adds no scroll view or margins, for content with its own list. */
  isFullHeight?: boolean;
  onClose: () => void;
}

/**
 * Open while it is mounted. `children` render under `SheetHost`, so they see the app's contexts but
 * not the screen's (route, form, draft); a text input must keep its state inside `children`.
 */
export function Sheet({
  title,
  isTitleHidden,
  isFullHeight,
  onClose,
  children,
}: PropsWithChildren<SheetProps>) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const screenNavigation = useContext(NavigationContext);
  useSheetRegistration();

  useEffect(() => Keyboard.dismiss(), []);
  // A reminder can open another screen, which the sheet would otherwise cover.
  useEffect(
    () => screenNavigation?.addListener('blur', () => onClose()),
    [screenNavigation, onClose],
  );
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  const heading = !isTitleHidden && (
    <Typography variant="heading" role="heading" className="px-gutter pb-3 pt-1">
      {title}
    </Typography>
  );

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        entering={ENTERING_ANIMATION}
        exiting={EXITING_ANIMATION}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={() => onClose()}
          className="flex-1 bg-scrim"
        />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          topInset={insets.top + TOP_MARGIN}
          keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
          keyboardBlurBehavior="restore"
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          {isFullHeight ? (
            <View className="flex-1">
              {heading}
              {children}
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              {heading}
              <View className="gap-3 px-gutter" style={{ paddingBottom: bottomInset }}>
                {children}
              </View>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}
