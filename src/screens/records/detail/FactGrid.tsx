import { Pressable, View } from 'react-native';
import { LabeledValue } from '../../../components/LabeledValue';
import type { RecordFact } from '../../../domain/recordFacts';
import { useCopyText } from '../../../hooks/useSharing';

/** A longer value takes a whole row, so that an identifier is not broken across lines. */
const MAX_HALF_WIDTH_LENGTH = 15;

interface FactGridProps {
  facts: RecordFact[];
  isSingleColumn: boolean;
}

/** Tapping an identifier copies it. */
export function FactGrid({ facts, isSingleColumn }: FactGridProps) {
  const copyText = useCopyText();
  return (
    <View className="flex-row flex-wrap">
      {facts.map(({ label, value, isIdentifier }) => {
        const cellClasses =
          isSingleColumn || value.length > MAX_HALF_WIDTH_LENGTH
            ? 'w-full py-1.5'
            : 'w-1/2 py-1.5 pr-2';
        return isIdentifier ? (
          <Pressable
            key={label}
            role="button"
            aria-label={`Copy ${label.toLowerCase()} ${value}`}
            onPress={() => copyText(label, value)}
            className={`${cellClasses} active:opacity-60`}
          >
            <LabeledValue label={label} value={value} variant="identifier" />
          </Pressable>
        ) : (
          <View key={label} className={cellClasses}>
            <LabeledValue label={label} value={value} />
          </View>
        );
      })}
    </View>
  );
}
