import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { CardSegment } from '../../components/Card';
import { EmptyListView } from '../../components/EmptyListView';
import { QueryFallback } from '../../components/QueryFallback';
import { RecordRow } from '../../components/RecordRow';
import { Sheet } from '../../components/sheets/Sheet';
import { SheetSearchList } from '../../components/sheets/SheetSearchList';
import type { RecordFilter } from '../../domain/record';
import { useRecordList } from '../../hooks/useRecordQueries';

interface RecordPickerProps {
  filter?: RecordFilter;
  onSelect: (recordId: string) => void;
}

function NoRecordsView({ isSearching }: { isSearching: boolean }) {
  return isSearching ? (
    <EmptyListView
      icon={SearchX}
      title="No matching record"
      message="Try its title, brand or room."
    />
  ) : (
    <EmptyListView
      icon={SearchX}
      title="No records to choose from"
      message="Records appear here once you’ve saved them."
    />
  );
}

function RecordPicker({ filter, onSelect }: RecordPickerProps) {
  const [searchText, setSearchText] = useState('');
  const query = useRecordList({ ...filter, searchText });
  const records = query.data ?? [];
  return (
    <SheetSearchList
      searchLabel="Search records"
      searchText={searchText}
      onSearchTextChange={setSearchText}
      items={records}
      getKey={record => record.id}
      renderItem={(record, index) => (
        <CardSegment isFirst={index === 0} isLast={index === records.length - 1}>
          <RecordRow record={record} onPress={() => onSelect(record.id)} />
        </CardSegment>
      )}
      emptyView={
        query.data ? (
          <NoRecordsView isSearching={searchText.trim() !== ''} />
        ) : (
          <QueryFallback query={query} subject="your records" />
        )
      }
      onEndReached={query.loadNextPage}
    />
  );
}

interface RecordPickerSheetProps extends RecordPickerProps {
  title: string;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

export function RecordPickerSheet({ title, filter, onSelect, onClose }: RecordPickerSheetProps) {
  function selectRecord(recordId: string) {
    onClose();
    onSelect(recordId);
  }
  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      <RecordPicker filter={filter} onSelect={selectRecord} />
    </Sheet>
  );
}
