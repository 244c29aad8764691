import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { PhotoStrip } from '../../components/PhotoStrip';
import { QueryFallback } from '../../components/QueryFallback';
import { MenuItem } from '../../components/sheets/MenuSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { Typography } from '../../components/Typography';
import { useCanEdit } from '../../contexts/EntitlementContext';
import { MAX_PHOTO_COUNT, type PhotoSource } from '../../domain/photo';
import { useSetPhotoRole } from '../../hooks/useRecordMutations';
import { useRecordDetail } from '../../hooks/useRecordQueries';
import { getPhotoSourceActions } from '../capture/AddPhotoButton';
import { PhotoLimitNote } from '../capture/PhotoLimitNote';

interface AddReceiptSheetProps {
  recordId: string;
  onClose: () => void;
}

/** Captures a receipt for the record, or marks one of its photos as the receipt. */
export function AddReceiptSheet({ recordId, onClose }: AddReceiptSheetProps) {
  const navigation = useNavigation();
  const query = useRecordDetail(recordId);
  const { mutate: setPhotoRole } = useSetPhotoRole(recordId);
  const canEdit = useCanEdit();
  if (!canEdit || query.isPending) return null;
  const photos = query.data?.photos ?? [];

  function captureReceipt(source: PhotoSource) {
    onClose();
    navigation.navigate('Draft', {
      origin: { type: 'attachment', recordId, role: 'receipt' },
      source,
    });
  }

  return (
    <Sheet title="Add a receipt" onClose={onClose}>
      {query.data ? (
        <Typography color="text-secondary" className="-mt-2">
          For {query.data.title}
        </Typography>
      ) : (
        <QueryFallback query={query} subject="this record" />
      )}
      <PhotoLimitNote photoCount={photos.length} />
      {query.data && photos.length < MAX_PHOTO_COUNT && (
        <View>
          {getPhotoSourceActions(captureReceipt).map(action => (
            <MenuItem key={action.label} {...action} />
          ))}
        </View>
      )}
      {photos.length > 0 && (
        <View className="gap-1.5">
          <Typography variant="overline" color="text-secondary">
            Or mark a photo as the receipt
          </Typography>
          <View className="-ml-1 flex-row">
            <PhotoStrip
              photos={photos}
              onSelect={photo =>
                setPhotoRole({ photoId: photo.id, role: 'receipt' }, { onSuccess: onClose })
              }
            />
          </View>
        </View>
      )}
    </Sheet>
  );
}
