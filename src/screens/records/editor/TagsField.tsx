import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ChipGroup, FilterChip } from '../../../components/FilterChip';
import { NameSheet } from '../../../components/sheets/NameSheet';
import { findEquivalentName } from '../../../domain/category';
import type { RecordFormValues } from '../../../domain/recordForm';
import { useCategories } from '../../../hooks/useRecordQueries';

/** A new tag exists only in the form until the record is saved. */
export function TagsField() {
  const { field } = useController<RecordFormValues, 'tagNames'>({ name: 'tagNames' });
  const { data: tags = [] } = useCategories('tag');
  const [isNaming, setIsNaming] = useState(false);
  const storedNames = tags.map(tag => tag.name);

  function addTag(name: string) {
    setIsNaming(false);
    if (findEquivalentName(field.value, name)) return;
    field.onChange([...field.value, findEquivalentName(storedNames, name) ?? name]);
  }

  return (
    <ChipGroup className="-mb-1">
      {field.value.map(name => (
        <FilterChip
          key={name}
          label={name}
          accessibilityLabel={`Remove tag ${name}`}
          trailingIcon={X}
          onPress={() => field.onChange(field.value.filter(other => other !== name))}
        />
      ))}
      <FilterChip label="Add tag" leadingIcon={Plus} onPress={() => setIsNaming(true)} />
      {isNaming && (
        <NameSheet
          title="Add a tag"
          fieldLabel="Tag name"
          submitLabel="Add tag"
          suggestedNames={storedNames.filter(name => !field.value.includes(name))}
          onSubmit={addTag}
          onClose={() => setIsNaming(false)}
        />
      )}
    </ChipGroup>
  );
}
