import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Footnote } from '../../components/Footnote';
import { useReadingAvailability } from '../../hooks/useReadingAvailability';

const NOTES = {
  offline: { icon: WifiOff, text: 'You’re offline. AI reading needs a connection.' },
  unconfigured: { icon: Info, text: 'AI reading is unavailable in this version.' },
};

/** Says why AI reading is disabled, if it is. */
export function ReadingAvailabilityNote() {
  const availability = useReadingAvailability();
  return availability === 'available' ? null : <Footnote {...NOTES[availability]} />;
}
