import {
  ArchiveIllustration,
  type ArchiveBadge,
} from '../../components/artwork/ArchiveIllustration';
import { EmptyListView } from '../../components/EmptyListView';
import { useIsStackedLayout } from '../../theme/layout';

interface ArchiveHeaderProps {
  badge: ArchiveBadge;
  title: string;
  message: string;
}

/** Omits the illustration in the stacked layout, so that a warning below it stays in view. */
export function ArchiveHeader({ badge, title, message }: ArchiveHeaderProps) {
  const illustration = !useIsStackedLayout() && <ArchiveIllustration badge={badge} />;
  return <EmptyListView illustration={illustration} title={title} message={message} />;
}
