import FileX from 'lucide-react-native/icons/file-x';
import { EmptyListView } from './EmptyListView';
import { NavigationBar } from './NavigationBar';
import { QueryFallback } from './QueryFallback';
import { Screen, ScreenContent } from './Screen';

interface FallbackScreenProps {
  subject: 'record' | 'task';
  /** `data` is null when the subject does not exist. */
  query: { data: unknown; isError: boolean; refetch: () => unknown };
}

/** Replaces a screen while its subject loads, when loading fails, or after it was deleted. */
export function FallbackScreen({ subject, query }: FallbackScreenProps) {
  return (
    <Screen>
      <NavigationBar />
      <ScreenContent>
        {query.data === null ? (
          <EmptyListView
            icon={FileX}
            tone="neutral"
            title={`This ${subject} was deleted`}
            message={`Go back to see your other ${subject}s.`}
          />
        ) : (
          <QueryFallback query={query} subject={`this ${subject}`} />
        )}
      </ScreenContent>
    </Screen>
  );
}
