import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { IconButton } from '../../components/IconButton';
import { useCanEdit } from '../../contexts/EntitlementContext';

/** The + that opens Capture. It is hidden in read-only mode. */
export function AddRecordButton() {
  const navigation = useNavigation();
  if (!useCanEdit()) return null;
  return (
    <IconButton
      icon={Plus}
      variant="primary"
      label="Add a record"
      onPress={() => navigation.navigate('Draft', { origin: { type: 'capture' } })}
    />
  );
}
