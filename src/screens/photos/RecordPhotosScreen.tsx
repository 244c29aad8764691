import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { FallbackScreen } from '../../components/FallbackScreen';
import { PhotoRoleChips } from '../../components/PhotoRoleChips';
import { MenuItem } from '../../components/sheets/MenuSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { useCanEdit } from '../../contexts/EntitlementContext';
import { useRemovePhoto, useSetPhotoRole } from '../../hooks/useRecordMutations';
import { useRecordDetail } from '../../hooks/useRecordQueries';
import type { RootScreenProps } from '../../navigation/types';
import { PhotoViewer } from './PhotoViewer';
import { RemovePhotoSheet } from './RemovePhotoSheet';

export function RecordPhotosScreen({ navigation, route }: RootScreenProps<'RecordPhotos'>) {
  const { recordId, photoId } = route.params;
  const canEdit = useCanEdit();
  const recordQuery = useRecordDetail(recordId);
  const { mutate: setPhotoRole } = useSetPhotoRole(recordId);
  const removal = useRemovePhoto(recordId);
  const [sheet, setSheet] = useState<{ type: 'options' | 'removal'; photoId: string } | null>(null);
  if (!recordQuery.data) return <FallbackScreen subject="record" query={recordQuery} />;

  const { photos } = recordQuery.data;
  const photo = canEdit ? photos.find(({ id }) => id === sheet?.photoId) : undefined;
  const closeSheet = () => setSheet(null);

  function handleRemoved() {
    closeSheet();
    if (photos.length === 1) navigation.goBack();
  }

  return (
    <>
      <PhotoViewer
        photos={photos}
        initialPhotoId={photoId}
        onOpenOptions={canEdit ? ({ id }) => setSheet({ type: 'options', photoId: id }) : undefined}
      />
      {photo && sheet?.type === 'options' && (
        <Sheet title="Photo options" onClose={closeSheet}>
          <PhotoRoleChips
            value={photo.role}
            onChange={role => setPhotoRole({ photoId: photo.id, role })}
          />
          <MenuItem
            isDestructive
            label="Remove photo"
            icon={Trash}
            onPress={() => setSheet({ type: 'removal', photoId: photo.id })}
          />
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
      {photo && sheet?.type === 'removal' && (
        <RemovePhotoSheet
          isPending={removal.isPending}
          onConfirm={() => removal.mutate(photo.id, { onSuccess: handleRemoved })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
