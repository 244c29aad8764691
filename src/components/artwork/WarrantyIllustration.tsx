import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../theme/colors';
import { ReceiptShape } from './PaperShapes';

/** A receipt behind a shield. */
export function WarrantyIllustration() {
  const colors = useColors();
  return (
    <Svg aria-hidden width={160} height={128} viewBox="0 0 160 128">
      <Circle cx={80} cy={64} r={62} fill={colors['primary-subtle']} />
      <ReceiptShape transform="translate(30 14) rotate(-6) scale(0.6)" />
      <Path d="M114 60q11 9 25 9v21q0 23-25 32-25-9-25-32V69q14 0 25-9Z" fill={colors.primary} />
      <Path
        d="m103 90 8 8 15-16"
        fill="none"
        stroke={colors['on-primary']}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
