import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsStackedLayout } from '../../theme/layout';

interface FieldPairProps {
  isAlwaysStacked?: boolean;
  children: [ReactNode, ReactNode];
}

/** Two fields side by side, or stacked on a narrow screen or with large text. */
export function FieldPair({
  isAlwaysStacked = false,
  children: [firstField, secondField],
}: FieldPairProps) {
  const isStacked = useIsStackedLayout() || isAlwaysStacked;
  const columnClass = isStacked ? undefined : 'flex-1';
  return (
    <View testID="field-pair" className={isStacked ? 'gap-3' : 'flex-row gap-3'}>
      <View className={columnClass}>{firstField}</View>
      <View className={columnClass}>{secondField}</View>
    </View>
  );
}
