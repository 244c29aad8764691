import { useState } from 'react';
import type { CategoryType } from '../../../domain/category';
import type { RecordListOptions } from '../../../domain/record';
import { useCategories } from '../../../hooks/useRecordQueries';

function useExistingCategoryId(type: CategoryType, categoryId: string | undefined) {
  return useCategories(type).data?.find(category => category.id === categoryId)?.id;
}

/** Holds the list's options. A filter on a room or tag that was deleted or merged is dropped. */
export function useRecordListOptions() {
  const [selectedOptions, setOptions] = useState<RecordListOptions>({});
  const options: RecordListOptions = {
    ...selectedOptions,
    roomId: useExistingCategoryId('room', selectedOptions.roomId),
    tagId: useExistingCategoryId('tag', selectedOptions.tagId),
  };
  return [options, setOptions] as const;
}
