import clsx from 'clsx';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { useCanEdit } from '../../contexts/EntitlementContext';

const TILE_CLASSES = 'items-center justify-center gap-0.5 rounded-control px-1';

interface MissingReceiptTileProps {
  accessibilityLabel?: string;
  onPress: () => void;
  /** Sets the size. */
  className: string;
}

/** "Add receipt", or a plain placeholder in read-only mode. */
export function MissingReceiptTile({
  accessibilityLabel = 'Add receipt',
  onPress,
  className,
}: MissingReceiptTileProps) {
  const canEdit = useCanEdit();
  const content = (
    <>
      <Icon icon={canEdit ? Plus : Receipt} color="text-secondary" size={16} />
      <Typography variant="tab" color="text-secondary" className="text-center">
        {canEdit ? 'Add receipt' : 'No receipt'}
      </Typography>
    </>
  );
  if (!canEdit)
    return <View className={clsx(TILE_CLASSES, 'bg-surface-muted', className)}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={clsx(
        TILE_CLASSES,
        'border border-dashed border-border-strong active:bg-surface-muted',
        className,
      )}
    >
      {content}
    </Pressable>
  );
}
