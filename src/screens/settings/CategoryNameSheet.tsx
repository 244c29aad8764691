import { NameSheet } from '../../components/sheets/NameSheet';
import type { CategoryType, CategoryUsage } from '../../domain/category';
import { getUserMessage } from '../../domain/errors';
import { useSaveCategoryName } from '../../hooks/useCategoryManagement';
import { useSingleSubmit } from '../../hooks/useWriteMutation';
import { CategoryRemovalSheet } from './CategoryRemovalSheet';

const FIELD_LABELS: Record<CategoryType, string> = { room: 'Room name', tag: 'Tag name' };

interface CategoryNameSheetProps {
  type: CategoryType;
  /** The category to rename. Without it, the sheet adds one. */
  category?: CategoryUsage;
  onClose: () => void;
}

/** Adds or renames a category. Renaming onto an existing name offers a merge. */
export function CategoryNameSheet({ type, category, onClose }: CategoryNameSheetProps) {
  const { mutation, duplicate } = useSaveCategoryName(type, category?.id);
  const submitName = useSingleSubmit(mutation);

  if (category && duplicate) {
    return (
      <CategoryRemovalSheet
        type={type}
        category={category}
        mergeTarget={duplicate}
        onClose={onClose}
      />
    );
  }
  return (
    <NameSheet
      title={category ? `Rename ${type}` : `New ${type}`}
      fieldLabel={FIELD_LABELS[type]}
      submitLabel="Save"
      initialName={category?.name}
      isPending={mutation.isPending}
      rejection={
        mutation.error && {
          name: mutation.variables,
          message: getUserMessage(mutation.error, 'Couldn’t save the name. Try again.'),
        }
      }
      onSubmit={name => submitName(name, onClose)}
      onClose={onClose}
    />
  );
}
