import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef } from 'react';
import { View } from 'react-native';
import { PaperworkIllustration } from '../../../components/artwork/PaperworkIllustration';
import { CardSegment } from '../../../components/Card';
import { EmptyListView } from '../../../components/EmptyListView';
import { SearchField } from '../../../components/fields/SearchField';
import { LargeTitleBar } from '../../../components/NavigationBar';
import { QueryFallback } from '../../../components/QueryFallback';
import { RecordRow } from '../../../components/RecordRow';
import { Screen } from '../../../components/Screen';
import { VirtualList } from '../../../components/VirtualList';
import { useCanEdit } from '../../../contexts/EntitlementContext';
import type { RecordListOptions, RecordSummary } from '../../../domain/record';
import { formatCount } from '../../../domain/text';
import { useRecordCount, useRecordList } from '../../../hooks/useRecordQueries';
import { useTabContentStyle } from '../../../theme/layout';
import { AddRecordButton } from '../../capture/AddRecordButton';
import { ReadOnlyBanner } from '../../plans/ReadOnlyBanner';
import { RecordFilterBar } from './RecordFilterBar';
import { useRecordListOptions } from './useRecordListOptions';

function NoRecordsView() {
  const message = useCanEdit()
    ? 'No records yet. Tap + to add your first.'
    : 'No records yet. Choose a plan to add your first.';
  return (
    <EmptyListView
      illustration={<PaperworkIllustration />}
      title="Everything in one place"
      message={message}
    />
  );
}

function NoMatchView({ onReset }: { onReset: () => void }) {
  return (
    <EmptyListView
      icon={SearchX}
      title="No matching record"
      message="Try other words or fewer filters."
      action={{ label: 'Show all records', variant: 'secondary', onPress: onReset }}
    />
  );
}

export function RecordsScreen() {
  const navigation = useNavigation();
  const contentStyle = useTabContentStyle();
  const listRef = useRef<FlashListRef<RecordSummary>>(null);
  const [options, setOptions] = useRecordListOptions();
  const { data: recordCount } = useRecordCount();
  const query = useRecordList(options);
  const records = query.data ?? [];
  useScrollToTop(listRef);

  function changeOptions(changes: RecordListOptions) {
    setOptions({ ...options, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const emptyView =
    recordCount === 0 ? <NoRecordsView /> : <NoMatchView onReset={() => setOptions({})} />;

  return (
    <Screen>
      <LargeTitleBar title="Records">
        <AddRecordButton />
      </LargeTitleBar>
      {recordCount ? (
        <View className="gap-2 pb-2">
          <View className="px-gutter">
            <SearchField
              label="Search records"
              placeholder={`Search ${formatCount(recordCount, 'record')}`}
              value={options.searchText ?? ''}
              onChangeText={searchText => changeOptions({ searchText })}
            />
          </View>
          <RecordFilterBar options={options} onChange={changeOptions} />
        </View>
      ) : null}
      <VirtualList
        ref={listRef}
        testID="record-list"
        data={records}
        keyExtractor={record => record.id}
        renderItem={({ item: record, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === records.length - 1}>
            <RecordRow
              record={record}
              onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
            />
          </CardSegment>
        )}
        ListHeaderComponent={<ReadOnlyBanner className="pb-3.5" />}
        ListEmptyComponent={
          query.data ? emptyView : <QueryFallback query={query} subject="your records" />
        }
        onEndReached={query.loadNextPage}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
