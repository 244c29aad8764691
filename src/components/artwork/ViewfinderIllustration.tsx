import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../theme/colors';
import { LabelShape } from './PaperShapes';

const CORNERS =
  'M4 38V16Q4 4 16 4h22M242 4h22q12 0 12 12v22M276 150v22q0 12-12 12h-22M38 184H16q-12 0-12-12v-22';

/** A label between viewfinder corners. It scales to fit its parent. */
export function ViewfinderIllustration() {
  const colors = useColors();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 280 188">
      <Path
        d={CORNERS}
        fill="none"
        stroke={colors.accent}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      <LabelShape transform="translate(30 26)" />
    </Svg>
  );
}
