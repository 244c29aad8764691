import { G, Path, Rect, Text } from 'react-native-svg';
import { useColors } from '../../theme/colors';

const MONO_FONT = 'IBMPlexMono-Medium';
const BARCODE_DASHES = [2, 1.5, 1, 1, 3, 1.5, 1, 2, 1, 1, 2, 1, 4, 2];

const RECEIPT_LINES = [
  { y: 58, item: 'DISHWASHER', amount: '649.00' },
  { y: 72, item: 'INSTALL KIT', amount: '29.00' },
  { y: 86, item: '2 YR WARRANTY', amount: '0.00' },
  { y: 110, item: 'TAX', amount: '47.46' },
  { y: 124, item: 'TOTAL', amount: '725.46' },
];

interface ShapeProps {
  transform?: string;
}

/** An appliance label, 220 × 136, for use inside an `Svg`. */
export function LabelShape({ transform }: ShapeProps) {
  const colors = useColors();
  return (
    <G transform={transform} fill={colors.ink}>
      <Rect x={-1} y={2} width={223} height={139} rx={10} opacity={0.16} />
      <Rect width={220} height={136} rx={8} fill={colors['paper-muted']} />
      <Text x={14} y={28} fontFamily="PlusJakartaSans-Bold" fontSize={17} letterSpacing={1.5}>
        DISHWASHER
      </Text>
      <Rect x={14} y={36} width={192} height={1.2} />
      <Text x={14} y={56} fontFamily={MONO_FONT} fontSize={11}>
        MODEL NO. DW-450
      </Text>
      <Text x={14} y={72} fontFamily={MONO_FONT} fontSize={11}>
        SERIAL NO. SN88213
      </Text>
      <Text x={14} y={87} fontFamily={MONO_FONT} fontSize={8}>
        120V ~ 60Hz 9.6A
      </Text>
      <Path d="M14 109h142" stroke={colors.ink} strokeWidth={26} strokeDasharray={BARCODE_DASHES} />
    </G>
  );
}

/** A receipt, 120 × 180, for use inside an `Svg`. */
export function ReceiptShape({ transform }: ShapeProps) {
  const colors = useColors();
  const outline = `M0 0h120v180${'l-6-5-6 5'.repeat(10)}Z`;
  return (
    <G transform={transform} fill={colors.ink} fontFamily={MONO_FONT} fontSize={7.5}>
      <Path
        d={outline}
        transform="translate(0 2)"
        stroke={colors.ink}
        strokeWidth={3}
        strokeLinejoin="round"
        opacity={0.12}
      />
      <Path d={outline} fill={colors.paper} />
      <Text x={60} y={28} fontSize={13} letterSpacing={1} textAnchor="middle">
        RECEIPT
      </Text>
      <Path
        d="M10 42h100M10 96h100"
        stroke={colors.ink}
        strokeWidth={0.6}
        strokeDasharray={[3, 2]}
      />
      {RECEIPT_LINES.map(({ y, item, amount }) => (
        <G key={item}>
          <Text x={10} y={y}>
            {item}
          </Text>
          <Text x={110} y={y} textAnchor="end">
            {amount}
          </Text>
        </G>
      ))}
      <Path d="M24 150h72" stroke={colors.ink} strokeWidth={20} strokeDasharray={BARCODE_DASHES} />
    </G>
  );
}
