import { View } from 'react-native';
import { Button } from '../Button';
import { Typography } from '../Typography';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isPending,
  onConfirm,
  onClose,
}: ConfirmationSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Typography color="text-secondary">{message}</Typography>
      <View className="pt-2">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isPending}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="text" onPress={onClose} />
      </View>
    </Sheet>
  );
}
