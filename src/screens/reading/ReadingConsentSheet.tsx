import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { PhotoImage } from '../../components/PhotoImage';
import { Sheet } from '../../components/sheets/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { Typography } from '../../components/Typography';
import type { Photo } from '../../domain/photo';

const TITLE = 'This photo will be sent to a reading service';

export interface ReadingConsentSheetProps {
  photo: Photo;
  onConsent: (choice: { isAlwaysAllowed: boolean }) => void;
  onClose: () => void;
}

function ConsentForm({ photo, onConsent, onClose }: ReadingConsentSheetProps) {
  const [isAlwaysAllowed, setIsAlwaysAllowed] = useState(false);
  return (
    <>
      <View className="flex-row items-center gap-4 pt-1">
        <PhotoImage isThumbnail path={photo.thumbnailPath} className="h-18 w-18 rounded-control" />
        <Typography variant="heading" role="heading" className="flex-1">
          {TITLE}
        </Typography>
      </View>
      <Typography color="text-secondary">
        Gable’s own service reads it once and doesn’t keep it. You check every detail before it’s
        saved.
      </Typography>
      <View className="rounded-control bg-background">
        <SwitchRow
          title="Always allow"
          subtitle="Change this any time in Settings"
          value={isAlwaysAllowed}
          onChange={setIsAlwaysAllowed}
        />
      </View>
      <View>
        <Button label="Send and read" onPress={() => onConsent({ isAlwaysAllowed })} />
        <Button label="Not now" variant="text" onPress={onClose} />
      </View>
    </>
  );
}

export function ReadingConsentSheet(props: ReadingConsentSheetProps) {
  return (
    <Sheet isTitleHidden title={TITLE} onClose={props.onClose}>
      <ConsentForm {...props} />
    </Sheet>
  );
}
