import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/QueryFallback';
import { ScreenContent, ScreenFooter } from '../../components/Screen';
import { useToast } from '../../contexts/ToastContext';
import { useRestoreArchive, useRestorePreview } from '../../hooks/useArchive';
import type { UnpackedExport } from '../../services/archive/unpackArchive';
import { ProgressFooter } from './ProgressFooter';
import { RestoreFailure, RestoreSuccess } from './RestoreOutcomes';
import { RestorePreviewContent } from './RestorePreviewContent';

interface RestoreConfirmationProps {
  unpacked: UnpackedExport;
  onChooseFile: () => void;
}

/** Shows a validated export, restores it on request, and shows the outcome. */
export function RestoreConfirmation({ unpacked, onChooseFile }: RestoreConfirmationProps) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const preview = useRestorePreview(unpacked);
  const restore = useRestoreArchive(unpacked);
  usePreventRemove(restore.isPending, () =>
    showToast({ type: 'info', message: 'Wait for the restore to finish.' }),
  );

  if (restore.data) return <RestoreSuccess summary={restore.data} />;
  if (restore.error) return <RestoreFailure error={restore.error} onChooseFile={onChooseFile} />;
  if (!preview.data) {
    return (
      <ScreenContent>
        <QueryFallback query={preview} subject="your records" />
      </ScreenContent>
    );
  }
  return (
    <>
      <RestorePreviewContent unpacked={unpacked} summary={preview.data} />
      {restore.isPending ? (
        <ProgressFooter label="Restoring" fraction={restore.fraction} />
      ) : (
        <ScreenFooter>
          <Button label="Choose another file" variant="text" size="small" onPress={onChooseFile} />
          {preview.data.hasChanges ? (
            <Button label="Restore" onPress={() => restore.startOperation()} />
          ) : (
            <Button label="Done" onPress={() => navigation.goBack()} />
          )}
        </ScreenFooter>
      )}
    </>
  );
}
