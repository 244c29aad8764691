import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { CardSegment } from '../../components/Card';
import { DisclosureRow } from '../../components/DisclosureRow';
import { LargeTitleBar } from '../../components/NavigationBar';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { GroupHeading } from '../../components/Section';
import { VirtualList } from '../../components/VirtualList';
import { useToday } from '../../contexts/TodayContext';
import { useWarrantyCounts, useWarrantyList } from '../../hooks/useWarranties';
import { useTabContentStyle } from '../../theme/layout';
import { AddRecordButton } from '../capture/AddRecordButton';
import { ReadOnlyBanner } from '../plans/ReadOnlyBanner';
import { AddReceiptSheet } from './AddReceiptSheet';
import { NoWarrantiesView } from './NoWarrantiesView';
import { createCurrentItems, createExpiredItems, type WarrantyListItem } from './warrantyListItems';
import { WarrantyRow } from './WarrantyRow';

function useWarrantyListItems(isExpiredExpanded: boolean) {
  const today = useToday();
  const countsQuery = useWarrantyCounts();
  const current = useWarrantyList('current');
  const expired = useWarrantyList('expired', { isEnabled: isExpiredExpanded });
  const counts = countsQuery.data;
  const expiredWarranties = isExpiredExpanded ? expired.data : undefined;

  const items = useMemo(() => {
    if (!counts || !current.data) return [];
    const currentItems = createCurrentItems(current.data, counts, today);
    if (current.hasNextPage) return currentItems;
    return [...currentItems, ...createExpiredItems(expiredWarranties ?? [], counts.expired)];
  }, [counts, current.data, current.hasNextPage, expiredWarranties, today]);

  const requiredQueries = isExpiredExpanded
    ? [countsQuery, current, expired]
    : [countsQuery, current];
  return {
    items,
    counts,
    loadNextPage:
      current.hasNextPage || !isExpiredExpanded ? current.loadNextPage : expired.loadNextPage,
    isIncomplete: requiredQueries.some(query => !query.data),
    isError: requiredQueries.some(query => query.isError),
    refetch: () => requiredQueries.forEach(query => void query.refetch()),
  };
}

export function WarrantiesScreen() {
  const navigation = useNavigation();
  const contentStyle = useTabContentStyle();
  const listRef = useRef<FlashListRef<WarrantyListItem>>(null);
  const [isExpiredExpanded, setIsExpiredExpanded] = useState(false);
  const [receiptRecordId, setReceiptRecordId] = useState<string | null>(null);
  const list = useWarrantyListItems(isExpiredExpanded);
  const { counts } = list;
  useScrollToTop(listRef);

  function renderItem({ item, index }: ListRenderItemInfo<WarrantyListItem>) {
    switch (item.type) {
      case 'heading':
        return (
          <GroupHeading
            title={item.title}
            count={item.count}
            className={index === 0 ? 'pb-2' : 'pb-2 pt-4'}
          />
        );
      case 'expiredToggle':
        return (
          <View className="pt-3.5">
            <CardSegment isFirst isLast={index === list.items.length - 1}>
              <DisclosureRow
                title="Expired"
                count={item.count}
                isExpanded={isExpiredExpanded}
                onPress={() => setIsExpiredExpanded(!isExpiredExpanded)}
              />
            </CardSegment>
          </View>
        );
      case 'warranty':
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <WarrantyRow
              warranty={item.warranty}
              onPress={() =>
                navigation.navigate('RecordDetail', {
                  recordId: item.warranty.id,
                  emphasis: 'warranty',
                })
              }
              onAddReceipt={() => setReceiptRecordId(item.warranty.id)}
            />
          </CardSegment>
        );
    }
  }

  return (
    <Screen>
      <LargeTitleBar title="Warranties">
        <AddRecordButton />
      </LargeTitleBar>
      <VirtualList
        ref={listRef}
        testID="warranty-list"
        data={list.items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={renderItem}
        ListHeaderComponent={
          <>
            <ReadOnlyBanner className="pb-3.5" />
            {counts && counts.expiringSoon + counts.active === 0 && (
              <NoWarrantiesView hasExpiredWarranties={counts.expired > 0} />
            )}
          </>
        }
        ListFooterComponent={
          list.isIncomplete ? <QueryFallback query={list} subject="your warranties" /> : null
        }
        onEndReached={list.loadNextPage}
        contentContainerStyle={contentStyle}
      />
      {receiptRecordId !== null && (
        <AddReceiptSheet recordId={receiptRecordId} onClose={() => setReceiptRecordId(null)} />
      )}
    </Screen>
  );
}
