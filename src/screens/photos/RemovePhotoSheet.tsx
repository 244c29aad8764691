import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';

interface RemovePhotoSheetProps {
  isPending?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function RemovePhotoSheet(props: RemovePhotoSheetProps) {
  return (
    <ConfirmationSheet
      isDestructive
      title="Remove this photo?"
      message="Gable’s copy will be deleted. Your photo library isn’t changed."
      confirmLabel="Remove"
      cancelLabel="Keep photo"
      {...props}
    />
  );
}
