import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { ArchiveIllustration } from '../../components/artwork/ArchiveIllustration';
import { Button, type ButtonProps } from '../../components/Button';
import { EmptyListView } from '../../components/EmptyListView';
import { Footnote } from '../../components/Footnote';
import { ScreenContent, ScreenFooter } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getUserMessage } from '../../domain/errors';
import type { RestoreSummary } from '../../services/archive/restoreArchive';
import { formatRestoreChanges } from './formatRestoreChanges';

function OutcomeLayout({
  button,
  ...viewProps
}: ComponentProps<typeof EmptyListView> & { button: ButtonProps }) {
  useAnnouncement(`${viewProps.title}. ${viewProps.message}`);
  return (
    <>
      <ScreenContent hasFooter>
        <View className="grow justify-center">
          <EmptyListView {...viewProps} />
        </View>
      </ScreenContent>
      <ScreenFooter>
        <Button {...button} />
      </ScreenFooter>
    </>
  );
}

export function RestoreSuccess({ summary }: { summary: RestoreSummary }) {
  const navigation = useNavigation();
  return (
    <OutcomeLayout
      illustration={<ArchiveIllustration badge="success" />}
      title="Restore complete"
      message={`Gable added ${formatRestoreChanges(summary)}.`}
      button={{
        label: 'See your records',
        onPress: () => navigation.navigate('Tabs', { screen: 'Records' }, { pop: true }),
      }}
    />
  );
}

export function RestoreFailure({
  error,
  onChooseFile,
}: {
  error: Error;
  onChooseFile: () => void;
}) {
  return (
    <OutcomeLayout
      icon={TriangleAlert}
      tone="danger"
      title="Couldn’t restore"
      message={getUserMessage(error, 'Gable couldn’t read the file or save it. Choose it again.')}
      button={{ label: 'Choose a file', icon: FolderOpen, onPress: onChooseFile }}
    >
      <Footnote icon={ShieldCheck} text="Nothing on this phone was changed." />
    </OutcomeLayout>
  );
}
