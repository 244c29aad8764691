import Svg, { G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/colors';
import { LabelShape, ReceiptShape } from './PaperShapes';

const SWATCH_OPACITIES = [0.3, 0.55, 0.8, 1];

/** A paint card, 64 × 150. */
function PaintCardShape({ transform }: { transform: string }) {
  const colors = useColors();
  return (
    <G transform={transform}>
      <Rect width={64} height={150} rx={6} fill={colors.paper} />
      {SWATCH_OPACITIES.map((opacity, index) => (
        <Rect
          key={opacity}
          x={6}
          y={6 + index * 33}
          width={52}
          height={30}
          rx={3}
          fill={colors.accent}
          opacity={opacity}
        />
      ))}
    </G>
  );
}

/** A home's paperwork under the logo's roof. It fills its parent and rests on the bottom edge. */
export function RoofIllustration() {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 240"
      preserveAspectRatio="xMidYMax meet"
    >
      <Path d="M195 30 338 140V240H52V140Z" fill={colors['on-brand']} opacity={0.06} />
      <Path
        d="M24 138 195 6 366 138"
        fill="none"
        stroke={colors.accent}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <PaintCardShape transform="translate(266 126) rotate(15) scale(0.88)" />
      <ReceiptShape transform="translate(172 80) rotate(5) scale(0.92)" />
      <LabelShape transform="translate(56 140) rotate(-7) scale(0.66)" />
    </Svg>
  );
}
