import FileX from 'lucide-react-native/icons/file-x';
import { EmptyListView } from '../../components/EmptyListView';
import { NavigationBar } from '../../components/NavigationBar';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenContent } from '../../components/Screen';

interface RecordFallbackScreenProps {
  /** `data` is null when the record does not exist. */
  query: { data: unknown; isError: boolean; refetch: () => unknown };
}

/** Replaces a record's screen while it loads, when loading fails, or after it was deleted. */
export function RecordFallbackScreen({ query }: RecordFallbackScreenProps) {
  return (
    <Screen>
      <NavigationBar />
      <ScreenContent>
        {query.data === null ? (
          <EmptyListView
            icon={FileX}
            tone="neutral"
            title="This record was deleted"
            message="Go back to see your other records."
          />
        ) : (
          <QueryFallback query={query} subject="this record" />
        )}
      </ScreenContent>
    </Screen>
  );
}
