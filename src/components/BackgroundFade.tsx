import { useId } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../theme/colors';

interface BackgroundFadeProps {
  position: Pick<ViewStyle, 'top' | 'bottom' | 'height'>;
  /** The fraction of the height from which the fade is opaque. */
  opaqueOffset?: number;
}

/** Fades out the content that scrolls beneath the tab bar or a footer. */
export function BackgroundFade({ position, opaqueOffset = 1 }: BackgroundFadeProps) {
  const { background } = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute left-0 right-0" style={position}>
      <Svg width="100%" height="100%">
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={background} stopOpacity={0} />
          <Stop offset={opaqueOffset} stopColor={background} />
        </LinearGradient>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
