import { useMutation } from '@tanstack/react-query';
import { useDependencies } from '../contexts/DependenciesContext';
import { useToast } from '../contexts/ToastContext';
import type { Photo } from '../domain/photo';
import type { RecordDetail } from '../domain/record';
import { formatCount } from '../domain/text';
import { shareClaim, sharePhoto } from '../services/sharePhotos';
import { useErrorToast } from './useErrorToast';

const SHARE_ERROR_MESSAGE = 'Couldn’t open sharing. Try again.';

export function useSharePhoto() {
  const dependencies = useDependencies();
  const showErrorToast = useErrorToast();
  return useMutation({
    mutationFn: (photo: Photo) => sharePhoto(dependencies, photo),
    onError: error => showErrorToast(error, SHARE_ERROR_MESSAGE),
  });
}

export function useShareClaim() {
  const dependencies = useDependencies();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  return useMutation({
    mutationFn: (record: RecordDetail) => shareClaim(dependencies, record),
    onSuccess: ({ missingPhotoCount }) => {
      if (missingPhotoCount === 0) return;
      showToast({
        type: 'info',
        message: `Left out ${formatCount(missingPhotoCount, 'photo')} missing from this phone.`,
      });
    },
    onError: error => showErrorToast(error, SHARE_ERROR_MESSAGE),
  });
}

/** Returns a function that copies `text` and confirms it with "`label` copied". */
export function useCopyText() {
  const { clipboard } = useDependencies();
  const { showToast } = useToast();
  return (label: string, text: string) => {
    clipboard.copyText(text);
    showToast({ message: `${label} copied` });
  };
}
