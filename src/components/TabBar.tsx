import { useState } from 'react';
import { Pressable, StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useBottomInset } from '../theme/layout';
import { ANIMATION_DURATION_MS, FLOATING_SHADOW, TAB_BAR_HEIGHT } from '../theme/metrics';
import { BackgroundFade } from './BackgroundFade';
import { Icon, type IconSource } from './Icon';
import { Typography } from './Typography';

const MIN_REGULAR_LABEL_WIDTH = 370;

const styles = StyleSheet.create({ indicator: { position: 'absolute', top: 0, bottom: 0 } });

function SelectionIndicator({ layout: { x, width } }: { layout: LayoutRectangle }) {
  const animatedStyle = useAnimatedStyle(() => ({
    left: withTiming(x, { duration: ANIMATION_DURATION_MS }),
    width: withTiming(width, { duration: ANIMATION_DURATION_MS }),
  }));
  return (
    <Animated.View style={[styles.indicator, animatedStyle]}>
      <View className="flex-1 rounded-full bg-primary" />
    </Animated.View>
  );
}

interface TabBarProps {
  tabs: { label: string; icon: IconSource; onPress: () => void }[];
  selectedIndex: number;
}

export function TabBar({ tabs, selectedIndex }: TabBarProps) {
  const bottom = useBottomInset();
  const labelVariant = useSafeAreaFrame().width < MIN_REGULAR_LABEL_WIDTH ? 'compactTab' : 'tab';
  const [layouts, setLayouts] = useState<Record<number, LayoutRectangle>>({});
  const selectedLayout = layouts[selectedIndex];

  return (
    <>
      <BackgroundFade
        position={{ bottom: 0, height: bottom + TAB_BAR_HEIGHT }}
        opaqueOffset={0.55}
      />
      <View
        className="absolute left-3 right-3 rounded-full border border-border bg-surface p-1"
        style={[FLOATING_SHADOW, { bottom, height: TAB_BAR_HEIGHT }]}
      >
        <View role="tablist" className="flex-1 flex-row">
          {selectedLayout && <SelectionIndicator layout={selectedLayout} />}
          {tabs.map(({ label, icon, onPress }, index) => {
            const color = index === selectedIndex ? 'on-primary' : 'text-secondary';
            return (
              <Pressable
                key={label}
                role="tab"
                aria-label={label}
                aria-selected={index === selectedIndex}
                accessibilityShowsLargeContentViewer
                accessibilityLargeContentTitle={label}
                onPress={onPress}
                onLayout={({ nativeEvent: { layout } }) =>
                  setLayouts(current => ({ ...current, [index]: layout }))
                }
                className="min-w-12 grow items-center justify-center gap-0.5 rounded-full active:opacity-70"
              >
                <Icon icon={icon} color={color} />
                <Typography variant={labelVariant} color={color}>
                  {label}
                </Typography>
              </Pressable>
            );
          })}
        </View>
      </View>
    </>
  );
}
