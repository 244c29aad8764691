import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { ArchiveIllustration } from '../../components/artwork/ArchiveIllustration';
import { Button } from '../../components/Button';
import { EmptyListView } from '../../components/EmptyListView';
import { Footnote } from '../../components/Footnote';
import { InlineAlert } from '../../components/InlineAlert';
import { NavigationBar } from '../../components/NavigationBar';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenContent, ScreenFooter } from '../../components/Screen';
import { getUserMessage } from '../../domain/errors';
import { useExportArchive, useShareArchive, useStoredRowCounts } from '../../hooks/useArchive';
import type { ExportedArchive } from '../../services/archive/exportArchive';
import { ArchiveContents } from './ArchiveContents';
import { ArchiveHeader } from './ArchiveHeader';
import { ExportResult } from './ExportResult';
import { ProgressFooter } from './ProgressFooter';

function ExportSteps() {
  const countsQuery = useStoredRowCounts();
  const creation = useExportArchive();
  const sharing = useShareArchive();
  const [isShared, setIsShared] = useState(false);
  const rowCounts = countsQuery.data;
  const archive = creation.data;

  function shareArchive(createdArchive: ExportedArchive) {
    sharing.mutate(createdArchive, {
      onSuccess: outcome => outcome === 'shared' && setIsShared(true),
    });
  }

  if (archive) {
    return (
      <ExportResult archive={archive} isShared={isShared} onShare={() => shareArchive(archive)} />
    );
  }
  if (!rowCounts) {
    return (
      <ScreenContent>
        <QueryFallback query={countsQuery} subject="your records" />
      </ScreenContent>
    );
  }
  if (Object.values(rowCounts).every(count => count === 0)) {
    return (
      <ScreenContent>
        <EmptyListView
          illustration={<ArchiveIllustration badge="export" />}
          title="Nothing to export yet"
          message="Once you’ve added a record, come back to save a copy of everything."
        />
      </ScreenContent>
    );
  }
  return (
    <>
      <ScreenContent hasFooter>
        <ArchiveHeader
          badge="export"
          title="Everything in one file"
          message="Keep it as a backup, open it on a computer, or restore it on a new phone."
        />
        <ArchiveContents title="What’s included" rowCounts={rowCounts} />
        <Footnote icon={LockOpen} text="The zip has no password, so keep it private." />
      </ScreenContent>
      {creation.isPending ? (
        <ProgressFooter
          label="Creating your export"
          fraction={creation.fraction}
          onCancel={creation.cancelOperation}
        />
      ) : (
        <ScreenFooter>
          {creation.error && (
            <InlineAlert
              tone="danger"
              message={getUserMessage(creation.error, 'Couldn’t create the export. Try again.')}
            />
          )}
          <Button
            label="Export and share"
            icon={Share}
            onPress={() => creation.startOperation(shareArchive)}
          />
        </ScreenFooter>
      )}
    </>
  );
}

export function ExportScreen() {
  return (
    <Screen>
      <NavigationBar title="Export all" />
      <ExportSteps />
    </Screen>
  );
}
