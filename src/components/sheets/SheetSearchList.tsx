import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '../../theme/layout';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { SearchField } from '../fields/SearchField';

interface SheetSearchListProps<Item> {
  searchLabel: string;
  searchText: string;
  onSearchTextChange: (text: string) => void;
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  emptyView: ReactElement;
  onEndReached?: () => void;
}

/** A search field above a virtualized list, for a full-height `Sheet`. */
export function SheetSearchList<Item>({
  searchLabel,
  searchText,
  onSearchTextChange,
  items,
  getKey,
  renderItem,
  emptyView,
  onEndReached,
}: SheetSearchListProps<Item>) {
  const bottomInset = useBottomInset();
  return (
    <>
      <View className="px-gutter pb-3">
        <SearchField
          isInSheet
          label={searchLabel}
          value={searchText}
          onChangeText={onSearchTextChange}
        />
      </View>
      <BottomSheetFlatList<Item>
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => renderItem(item, index)}
        ListEmptyComponent={emptyView}
        onEndReached={onEndReached}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottomInset }}
      />
    </>
  );
}
