import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { Button } from '../../components/Button';
import { EmptyListView } from '../../components/EmptyListView';
import { Sheet } from '../../components/sheets/Sheet';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { PhotoAccessProblem } from '../../hooks/usePhotoAccessProblem';
import { useDraft } from './DraftContext';

const NOTICES = {
  camera: {
    refused: {
      title: 'Camera access is off',
      message:
        'Gable uses the camera only when you photograph a label or receipt. You can turn it on in Settings.',
    },
    unavailable: {
      title: 'No camera found',
      message:
        'Gable can’t find a camera on this device. You can still use your photo library or type the details.',
    },
  },
  library: {
    refused: {
      title: 'Photo access is off',
      message: 'Gable opens only the photos that you choose. You can turn on access in Settings.',
    },
    unavailable: {
      title: 'No photo library found',
      message:
        'Gable can’t open a photo library on this device. You can still use the camera or type the details.',
    },
  },
};

function getNotice({ source, status }: PhotoAccessProblem) {
  return NOTICES[source][status === 'unavailable' ? 'unavailable' : 'refused'];
}

interface PhotoAccessNoticeProps {
  problem: PhotoAccessProblem;
  /** Offered after a refusal that the system lets the app ask about again. */
  onRetry?: () => void;
}

export function PhotoAccessNotice({ problem, onRetry }: PhotoAccessNoticeProps) {
  const { permissions } = useDependencies();
  return (
    <EmptyListView
      icon={problem.source === 'camera' ? CameraOff : ImageOff}
      tone="warning"
      {...getNotice(problem)}
      action={
        problem.status !== 'unavailable' && {
          label: 'Open Settings',
          onPress: () => void permissions.openSettings(),
        }
      }
    >
      {problem.status === 'denied' && onRetry && (
        <Button
          label="Ask me again"
          variant="text"
          size="inline"
          onPress={onRetry}
          className="-mb-3 -mt-2"
        />
      )}
    </EmptyListView>
  );
}

/** Shows the draft's access problem, if it has one. */
export function PhotoAccessSheet() {
  const { accessProblem, clearAccessProblem } = useDraft();
  if (!accessProblem) return null;
  return (
    <Sheet isTitleHidden title={getNotice(accessProblem).title} onClose={clearAccessProblem}>
      <PhotoAccessNotice problem={accessProblem} />
      <Button label="Continue without it" variant="secondary" onPress={clearAccessProblem} />
    </Sheet>
  );
}
