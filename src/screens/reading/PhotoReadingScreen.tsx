import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { NavigationBar } from '../../components/NavigationBar';
import { PhotoImage } from '../../components/PhotoImage';
import { Screen, ScreenContent, ScreenFooter } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { PhotoRole } from '../../domain/photo';
import type { DraftScreenProps } from '../../navigation/types';
import { useDraft } from '../capture/DraftContext';
import { ScanAnimation } from './ScanAnimation';

const TITLE = 'Reading your photo';

const PROGRESS_MESSAGES: Record<PhotoRole, string> = {
  label: 'Looking for the brand, model and serial…',
  receipt: 'Looking for the date and total…',
  invoice: 'Looking for the contractor, date and total…',
  paint_lid: 'Looking for the color, code and sheen…',
  other: 'Looking for details to fill in…',
};

const VALUE_WIDTH_CLASSES = ['w-2/5', 'w-3/5', 'w-4/5'];

function FieldPlaceholders() {
  return (
    <Card accessible role="progressbar" aria-label={TITLE} className="gap-4 p-4">
      {VALUE_WIDTH_CLASSES.map(widthClass => (
        <View key={widthClass} className="gap-1.5">
          <View className="h-2.5 w-14 rounded-full bg-surface-muted" />
          <View className={`h-4 rounded-full bg-suggestion-subtle ${widthClass}`} />
        </View>
      ))}
    </Card>
  );
}

/** Reads a photo while it is mounted, then opens the editor. Leaving it cancels the request. */
export function PhotoReadingScreen({ navigation, route }: DraftScreenProps<'PhotoReading'>) {
  const { photos, readPhoto } = useDraft();
  const photo = photos.find(({ id }) => id === route.params.photoId);
  useAnnouncement(TITLE);

  function openEditor() {
    const isEditorOpen = navigation.getState().routes.some(({ name }) => name === 'RecordEditor');
    if (isEditorOpen) navigation.popTo('RecordEditor');
    else navigation.reset({ routes: [{ name: 'RecordEditor' }] });
  }

  const runReading = useEffectEvent(async (signal: AbortSignal) => {
    if (photo) await readPhoto(photo, signal);
    if (!signal.aborted) openEditor();
  });
  useEffect(() => {
    const controller = new AbortController();
    void runReading(controller.signal);
    return () => controller.abort();
  }, []);

  if (!photo) return null;
  return (
    <Screen>
      <NavigationBar title={TITLE} />
      <ScreenContent hasFooter>
        <View className="min-h-36 grow overflow-hidden rounded-panel bg-photo-backdrop">
          <PhotoImage path={photo.filePath} resizeMode="contain" className="grow" />
          <ScanAnimation />
        </View>
        <Typography color="text-secondary" className="text-center">
          {/* A default role is only a guess at what the photo shows. */}
          {PROGRESS_MESSAGES[photo.defaultRole ? 'other' : photo.role]}
        </Typography>
        <FieldPlaceholders />
      </ScreenContent>
      <ScreenFooter>
        <Button label="Fill in myself instead" variant="secondary" onPress={openEditor} />
      </ScreenFooter>
    </Screen>
  );
}
