import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../theme/colors';

/** The app's mark, for the brand background. */
export function Logo({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="170 160 684 684"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path
        d="M512 300 732 490V800l-55-42-55 42-55-42-55 42-55-42-55 42-55-42-55 42V490Z"
        fill={colors['on-brand']}
        stroke={colors['on-brand']}
        strokeWidth={16}
      />
      <Path d="M214 462 512 204 810 462" fill="none" stroke={colors.accent} strokeWidth={58} />
      <Path d="M398 548H626M398 644H548" stroke={colors.brand} strokeWidth={40} />
    </Svg>
  );
}
