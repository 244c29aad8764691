import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../theme/colors';
import { LabelShape, ReceiptShape } from './PaperShapes';

/** A label and a receipt, for the views that invite a first record. */
export function PaperworkIllustration() {
  const colors = useColors();
  return (
    <Svg aria-hidden width={160} height={128} viewBox="0 0 160 128">
      <Circle cx={80} cy={64} r={62} fill={colors['primary-subtle']} />
      <ReceiptShape transform="translate(76 6) rotate(7) scale(0.58)" />
      <LabelShape transform="translate(6 54) rotate(-8) scale(0.43)" />
    </Svg>
  );
}
