import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/colors';
import { LabelShape, ReceiptShape } from './PaperShapes';

const BADGE_PATHS = {
  export: 'M124 111V93m-7 7 7-7 7 7',
  restore: 'M124 93v18m-7-7 7 7 7-7',
  success: 'm116 102 6 6 11-12',
};

export type ArchiveBadge = keyof typeof BADGE_PATHS;

/** Paperwork in a storage box, with a badge. */
export function ArchiveIllustration({ badge }: { badge: ArchiveBadge }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={160} height={128} viewBox="0 0 160 128">
      <Circle cx={80} cy={64} r={62} fill={colors['primary-subtle']} />
      <ReceiptShape transform="translate(72 10) rotate(7) scale(0.42)" />
      <LabelShape transform="translate(36 40) rotate(-9) scale(0.28)" />
      <Rect x={37} y={68} width={86} height={48} rx={9} fill={colors.primary} />
      <Rect x={37} y={74} width={86} height={7} fill={colors.ink} opacity={0.25} />
      <Rect x={31} y={62} width={98} height={15} rx={5} fill={colors.primary} />
      <Rect x={67} y={89} width={26} height={7} rx={3.5} fill={colors['on-primary']} />
      <Circle cx={124} cy={102} r={19} fill={colors.accent} />
      <Path
        d={BADGE_PATHS[badge]}
        fill="none"
        stroke={colors['on-accent']}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
