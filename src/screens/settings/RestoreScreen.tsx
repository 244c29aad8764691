import FolderOpen from 'lucide-react-native/icons/folder-open';
import { Button } from '../../components/Button';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen, ScreenFooter } from '../../components/Screen';
import { useSelectArchive } from '../../hooks/useArchive';
import { ProgressFooter } from './ProgressFooter';
import { RestoreConfirmation } from './RestoreConfirmation';
import { RestoreIntroduction } from './RestoreIntroduction';
import { RestoreFailure } from './RestoreOutcomes';

function RestoreSteps() {
  const selection = useSelectArchive();
  const chooseFile = () => selection.startOperation();

  if (selection.data)
    return <RestoreConfirmation unpacked={selection.data} onChooseFile={chooseFile} />;
  if (selection.error) return <RestoreFailure error={selection.error} onChooseFile={chooseFile} />;
  return (
    <>
      <RestoreIntroduction />
      {selection.isPending ? (
        <ProgressFooter
          label="Checking your export"
          fraction={selection.fraction}
          onCancel={selection.cancelOperation}
        />
      ) : (
        <ScreenFooter>
          <Button label="Choose a file" icon={FolderOpen} onPress={chooseFile} />
        </ScreenFooter>
      )}
    </>
  );
}

export function RestoreScreen() {
  return (
    <Screen>
      <NavigationBar title="Restore" />
      <RestoreSteps />
    </Screen>
  );
}
