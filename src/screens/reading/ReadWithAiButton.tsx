import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button, type ButtonProps } from '../../components/Button';
import { useCanReadPhotos } from '../../hooks/useReadingAvailability';

/** Place a `ReadingAvailabilityNote` above it. */
export function ReadWithAiButton(props: Omit<ButtonProps, 'label' | 'isDisabled'>) {
  const canReadPhotos = useCanReadPhotos();
  return <Button label="Read with AI" icon={Sparkles} isDisabled={!canReadPhotos} {...props} />;
}
