import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { CardList } from '../../components/Card';
import { GroupHeading } from '../../components/Section';

/** A card of rows under a small heading. */
export function RowGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-2">
      <GroupHeading title={title} />
      <CardList>{children}</CardList>
    </View>
  );
}
