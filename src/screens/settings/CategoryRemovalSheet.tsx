import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import type { Category, CategoryType, CategoryUsage } from '../../domain/category';
import { formatCount } from '../../domain/text';
import { useDeleteCategory } from '../../hooks/useCategoryManagement';
import { useSingleSubmit } from '../../hooks/useWriteMutation';

function getDeletionTexts(type: CategoryType, { name, recordCount }: CategoryUsage) {
  const remainder = type === 'room' ? 'without a room' : 'without this tag';
  return {
    title: `Delete “${name}”?`,
    message:
      recordCount === 0
        ? `No records use this ${type}.`
        : `Its ${formatCount(recordCount, 'record')} will stay, ${remainder}.`,
    confirmLabel: `Delete ${type}`,
  };
}

function getMergeTexts(type: CategoryType, { name, recordCount }: CategoryUsage, target: Category) {
  const effect =
    recordCount === 0
      ? `Merging removes “${name}”, which has no records.`
      : `Merging moves ${formatCount(recordCount, 'record')} there and removes “${name}”.`;
  return {
    title: `Merge into “${target.name}”?`,
    message: `You already have a ${type} with that name. ${effect}`,
    confirmLabel: `Merge ${type}s`,
  };
}

interface CategoryRemovalSheetProps {
  type: CategoryType;
  category: CategoryUsage;
  mergeTarget?: Category;
  onClose: () => void;
}

/** Confirms the deletion of `category`, or its merge into `mergeTarget`. */
export function CategoryRemovalSheet({
  type,
  category,
  mergeTarget,
  onClose,
}: CategoryRemovalSheetProps) {
  const deletion = useDeleteCategory();
  const submitDeletion = useSingleSubmit(deletion);
  const texts = mergeTarget
    ? getMergeTexts(type, category, mergeTarget)
    : getDeletionTexts(type, category);
  return (
    <ConfirmationSheet
      {...texts}
      isDestructive={!mergeTarget}
      isPending={deletion.isPending}
      onConfirm={() =>
        submitDeletion({ type, id: category.id, replacementId: mergeTarget?.id }, onClose)
      }
      onClose={onClose}
    />
  );
}
