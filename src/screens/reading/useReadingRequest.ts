import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState } from 'react';
import type { Photo } from '../../domain/photo';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import type { DraftRoutes } from '../../navigation/types';
import { useDraft } from '../capture/DraftContext';
import type { ReadingConsentSheetProps } from './ReadingConsentSheet';

/** Opens the reading screen for a photo. `consentSheetProps` is non-null while consent is due. */
export function useReadingRequest() {
  const navigation = useNavigation<NavigationProp<DraftRoutes>>();
  const { aiAlwaysAllow } = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  const { consentedPhotoIds, grantConsent } = useDraft();
  const [requestedPhoto, setRequestedPhoto] = useState<Photo | null>(null);

  function requestReading(photo: Photo) {
    const hasConsent = aiAlwaysAllow || consentedPhotoIds.includes(photo.id);
    if (hasConsent) navigation.navigate('PhotoReading', { photoId: photo.id });
    else setRequestedPhoto(photo);
  }

  const consentSheetProps: ReadingConsentSheetProps | null = requestedPhoto && {
    photo: requestedPhoto,
    onConsent: ({ isAlwaysAllowed }) => {
      if (isAlwaysAllowed) updateSettings({ aiAlwaysAllow: true });
      grantConsent(requestedPhoto.id);
      setRequestedPhoto(null);
      navigation.navigate('PhotoReading', { photoId: requestedPhoto.id });
    },
    onClose: () => setRequestedPhoto(null),
  };

  return { requestReading, consentSheetProps };
}
