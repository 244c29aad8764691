import { useState } from 'react';
import { Pressable, StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../theme/colors';
import { useBottomInset } from '../theme/layout';
import { ANIMATION_DURATION_MS, FLOATING_SHADOW, TAB_BAR_HEIGHT } from '../theme/metrics';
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

/** Fades out the rows that scroll beneath the bar. */
function BottomFade({ height }: { height: number }) {
  const { background } = useColors();
  return (
    <View
      aria-hidden
      className="absolute bottom-0 left-0 right-0"
      style={{ height, pointerEvents: 'none' }}
    >
      <Svg width="100%" height="100%">
        <LinearGradient id="bottomFade" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={background} stopOpacity={0} />
          <Stop offset={0.55} stopColor={background} />
        </LinearGradient>
        <Rect width="100%" height="100%" fill="url(#bottomFade)" />
      </Svg>
    </View>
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
      <BottomFade height={bottom + TAB_BAR_HEIGHT} />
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
                className="grow items-center justify-center gap-0.5 rounded-full active:opacity-70"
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
