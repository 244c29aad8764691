import { useNavigation } from '@react-navigation/native';
import FileArchive from 'lucide-react-native/icons/file-archive';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { InlineAlert } from '../../components/InlineAlert';
import { ListRow } from '../../components/ListRow';
import { ScreenContent, ScreenFooter } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatByteCount } from '../../domain/byteCount';
import { formatCount, joinParts } from '../../domain/text';
import type { ExportedArchive } from '../../services/archive/exportArchive';
import { ArchiveHeader } from './ArchiveHeader';

const MAX_LISTED_TITLE_COUNT = 3;

function formatRecordTitles(titles: string[]): string {
  const uniqueTitles = [...new Set(titles)];
  const listedTitles = uniqueTitles.slice(0, MAX_LISTED_TITLE_COUNT).map(title => `“${title}”`);
  const hasMore = uniqueTitles.length > listedTitles.length;
  return `${listedTitles.join(', ')}${hasMore ? ' and others' : ''}`;
}

interface ExportResultProps {
  archive: ExportedArchive;
  isShared: boolean;
  onShare: () => void;
}

export function ExportResult({ archive, isShared, onShare }: ExportResultProps) {
  const navigation = useNavigation();
  const { fileName, byteCount, rowCounts, missingPhotoTitles } = archive;
  const title = isShared ? 'Export shared' : 'Your export is ready';
  useAnnouncement(title);

  return (
    <>
      <ScreenContent hasFooter>
        <ArchiveHeader
          badge={isShared ? 'success' : 'export'}
          title={title}
          message={
            isShared
              ? 'Check that the file arrived where you sent it. A large one can take a while.'
              : 'It isn’t saved anywhere yet. Share it to a cloud drive or a computer.'
          }
        />
        {missingPhotoTitles.length > 0 && (
          <InlineAlert
            tone="warning"
            icon={ImageOff}
            title={`${formatCount(missingPhotoTitles.length, 'photo')} left out`}
            message={`This phone is missing photos of ${formatRecordTitles(missingPhotoTitles)}. Everything else is in the export.`}
          />
        )}
        <Card>
          <ListRow
            title={fileName}
            subtitle={joinParts([
              formatCount(rowCounts.records, 'record'),
              formatCount(rowCounts.photos - missingPhotoTitles.length, 'photo'),
              formatByteCount(byteCount),
            ])}
            leading={<IconTile icon={FileArchive} />}
          />
        </Card>
      </ScreenContent>
      <ScreenFooter>
        {isShared ? (
          <>
            <Button label="Share again" variant="text" size="small" onPress={onShare} />
            <Button label="Done" onPress={() => navigation.goBack()} />
          </>
        ) : (
          <Button label="Share export" icon={Share} onPress={onShare} />
        )}
      </ScreenFooter>
    </>
  );
}
