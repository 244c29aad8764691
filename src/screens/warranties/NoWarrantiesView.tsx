import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { WarrantyIllustration } from '../../components/artwork/WarrantyIllustration';
import { EmptyListView } from '../../components/EmptyListView';
import { useCanEdit } from '../../contexts/EntitlementContext';

export function NoWarrantiesView({ hasExpiredWarranties }: { hasExpiredWarranties: boolean }) {
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  return (
    <EmptyListView
      illustration={<WarrantyIllustration />}
      title={hasExpiredWarranties ? 'Nothing under warranty now' : 'No warranties yet'}
      message={
        hasExpiredWarranties
          ? 'Your expired warranties and their receipts are kept below.'
          : 'Give a record a warranty date and it appears here, with its receipt ready for a claim.'
      }
      action={
        canEdit && {
          label: 'Add a purchase',
          icon: Camera,
          onPress: () =>
            navigation.navigate('Draft', { origin: { type: 'capture', role: 'receipt' } }),
        }
      }
    />
  );
}
