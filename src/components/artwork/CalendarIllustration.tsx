import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/colors';

/** A calendar page behind a check mark. */
export function CalendarIllustration() {
  const colors = useColors();
  return (
    <Svg aria-hidden width={160} height={128} viewBox="0 0 160 128">
      <Circle cx={80} cy={64} r={62} fill={colors['primary-subtle']} />
      <G transform="translate(28 26) rotate(-6)">
        <Rect x={-1} y={1} width={92} height={86} rx={10} fill={colors.ink} opacity={0.12} />
        <Rect width={90} height={84} rx={9} fill={colors.paper} />
        <Path d="M0 22V9q0-9 9-9h72q9 0 9 9v13Z" fill={colors.accent} />
        <Path d="M24-5V8M66-5V8" stroke={colors.ink} strokeWidth={4.5} strokeLinecap="round" />
        <Path
          d="M10 36h70M10 52h70M10 68h40"
          stroke={colors.ink}
          strokeWidth={10}
          strokeDasharray={[10, 5]}
          opacity={0.12}
        />
        <Circle cx={45} cy={52} r={8} fill={colors.brand} />
      </G>
      <Circle cx={116} cy={96} r={24} fill={colors.primary} />
      <Path
        d="m105 96 8 8 15-16"
        fill="none"
        stroke={colors['on-primary']}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
