import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../../theme/colors';

const CYCLE_DURATION_MS = 2000;
const GRADIENT_HEIGHT = 96;

/** A line that repeatedly moves down its parent. With Reduce Motion it rests in the middle. */
export function ScanAnimation() {
  const { accent } = useColors();
  const isMotionReduced = useReducedMotion();
  const [height, setHeight] = useState(0);
  const progress = useSharedValue(isMotionReduced ? 0.5 : 0);

  useEffect(() => {
    if (isMotionReduced) return;
    progress.set(withRepeat(withTiming(1, { duration: CYCLE_DURATION_MS }), -1));
  }, [isMotionReduced, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * (height + GRADIENT_HEIGHT) - GRADIENT_HEIGHT }],
  }));

  return (
    <View
      aria-hidden
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      className="absolute inset-0"
    >
      <Animated.View style={animatedStyle}>
        <Svg width="100%" height={GRADIENT_HEIGHT}>
          <Defs>
            <LinearGradient id="scanGradient" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={accent} stopOpacity={0} />
              <Stop offset="1" stopColor={accent} stopOpacity={0.4} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#scanGradient)" />
        </Svg>
        <View className="h-0.5 bg-accent" />
      </Animated.View>
    </View>
  );
}
