import Archive from 'lucide-react-native/icons/archive';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Images from 'lucide-react-native/icons/images';
import Tag from 'lucide-react-native/icons/tag';
import type { IconSource } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { RowCounts } from '../../domain/archive/exportTables';
import { formatNumber } from '../../domain/text';
import { RowGroup } from './RowGroup';

const ROWS: { title: string; icon: IconSource; getCount: (counts: RowCounts) => number }[] = [
  { title: 'Records', icon: Archive, getCount: counts => counts.records },
  { title: 'Photos', icon: Images, getCount: counts => counts.photos },
  { title: 'Tasks', icon: CalendarCheck, getCount: counts => counts.maintenanceTasks },
  { title: 'Rooms and tags', icon: Tag, getCount: counts => counts.rooms + counts.tags },
];

/** What an export holds. A kind with no rows is left out. */
export function ArchiveContents({ title, rowCounts }: { title: string; rowCounts: RowCounts }) {
  const rows = ROWS.filter(({ getCount }) => getCount(rowCounts) > 0);
  if (rows.length === 0) return null;
  return (
    <RowGroup title={title}>
      {rows.map(row => (
        <ListRow
          key={row.title}
          title={row.title}
          value={formatNumber(row.getCount(rowCounts))}
          leading={<IconTile icon={row.icon} />}
        />
      ))}
    </RowGroup>
  );
}
