import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import ImageOff from 'lucide-react-native/icons/image-off';
import { InlineAlert } from '../../components/InlineAlert';
import { ScreenContent } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { countRows } from '../../domain/archive/exportTables';
import { formatDate, toCalendarDate } from '../../domain/calendarDate';
import { MAX_PHOTO_COUNT } from '../../domain/photo';
import { formatCount } from '../../domain/text';
import type { RestoreSummary } from '../../services/archive/restoreArchive';
import type { UnpackedExport } from '../../services/archive/unpackArchive';
import { ArchiveContents } from './ArchiveContents';
import { ArchiveHeader } from './ArchiveHeader';
import { formatRestoreChanges } from './formatRestoreChanges';

function getHeaderTexts(summary: RestoreSummary) {
  if (summary.hasChanges) {
    return {
      title: 'Ready to restore',
      message: `Gable will add ${formatRestoreChanges(summary)}.`,
    };
  }
  if (summary.hasWithheldRows) {
    return {
      title: 'Adding these needs a plan',
      message: 'This export has things that aren’t on this phone yet.',
    };
  }
  return {
    title: 'Nothing new to restore',
    message: 'This export’s records are already on this phone.',
  };
}

interface RestorePreviewContentProps {
  unpacked: UnpackedExport;
  summary: RestoreSummary;
}

/** What a validated export holds, and what restoring it would add or leave out. */
export function RestorePreviewContent({ unpacked, summary }: RestorePreviewContentProps) {
  const navigation = useNavigation();
  const { missingPhotoCount, excessPhotoCount, hasWithheldRows, hasChanges } = summary;
  const headerTexts = getHeaderTexts(summary);
  useAnnouncement(headerTexts.title);

  return (
    <ScreenContent hasFooter>
      <ArchiveHeader
        badge={hasChanges || hasWithheldRows ? 'restore' : 'success'}
        {...headerTexts}
      />
      {hasWithheldRows && (
        <InlineAlert
          tone="info"
          icon={Eye}
          message="Without a plan, a phone that isn’t empty gets only its missing photos back."
          action={{ label: 'See plans', onPress: () => navigation.navigate('Plans') }}
        />
      )}
      {missingPhotoCount > 0 && (
        <InlineAlert
          tone="warning"
          icon={ImageOff}
          title={`${formatCount(missingPhotoCount, 'photo')} missing from this zip`}
          message="Restoring a complete export later fills in the gaps."
        />
      )}
      {excessPhotoCount > 0 && (
        <InlineAlert
          tone="warning"
          icon={ImageOff}
          title={`${formatCount(excessPhotoCount, 'photo')} won’t fit`}
          message={`A record holds up to ${MAX_PHOTO_COUNT} photos. The rest stay in the zip.`}
        />
      )}
      <ArchiveContents
        title={`Export of ${formatDate(toCalendarDate(new Date(unpacked.exportedAt)))}`}
        rowCounts={countRows(unpacked.tables)}
      />
    </ScreenContent>
  );
}
