import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { EmptyListView } from './EmptyListView';
import { Skeleton } from './Skeleton';
import { useAnnouncement } from './useAnnouncement';

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => unknown };
  /** Completes "Couldn’t load …". */
  subject: string;
}

/** Shown in place of a query's data: a skeleton while it loads, an error with Retry if it fails. */
export function QueryFallback({ query, subject }: QueryFallbackProps) {
  const title = `Couldn’t load ${subject}`;
  useAnnouncement(query.isError ? title : undefined);
  if (!query.isError) return <Skeleton />;
  return (
    <EmptyListView
      icon={TriangleAlert}
      tone="danger"
      title={title}
      message="Nothing was changed. Try again in a moment."
      action={{ label: 'Retry', onPress: () => query.refetch() }}
    />
  );
}
