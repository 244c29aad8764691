import CalendarX from 'lucide-react-native/icons/calendar-x';
import { EmptyListView } from '../../components/EmptyListView';
import { NavigationBar } from '../../components/NavigationBar';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenContent } from '../../components/Screen';
import type { useTask } from '../../hooks/useTaskQueries';

/** Replaces a task's screen while it loads, when loading fails, or after it was deleted. */
export function TaskFallbackScreen({ query }: { query: ReturnType<typeof useTask> }) {
  return (
    <Screen>
      <NavigationBar />
      <ScreenContent>
        {query.data === null ? (
          <EmptyListView
            icon={CalendarX}
            tone="neutral"
            title="This task was deleted"
            message="Your other tasks are under Maintenance."
          />
        ) : (
          <QueryFallback query={query} subject="this task" />
        )}
      </ScreenContent>
    </Screen>
  );
}
