import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsStackedLayout } from '../../theme/layout';

/** Two fields side by side, or stacked on a narrow screen or with large text. */
export function FieldPair({
  children: [firstField, secondField],
}: {
  children: [ReactNode, ReactNode];
}) {
  const isStacked = useIsStackedLayout();
  const columnClass = isStacked ? undefined : 'flex-1';
  return (
    <View testID="field-pair" className={isStacked ? 'gap-3' : 'flex-row gap-3'}>
      <View className={columnClass}>{firstField}</View>
      <View className={columnClass}>{secondField}</View>
    </View>
  );
}
