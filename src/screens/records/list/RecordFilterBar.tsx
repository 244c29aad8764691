import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FilterChip } from '../../../components/FilterChip';
import { IconButton } from '../../../components/IconButton';
import { OptionSheet, type Option } from '../../../components/sheets/OptionSheet';
import type { CategoryType } from '../../../domain/category';
import { RECORD_KINDS, type RecordListOptions, type RecordSort } from '../../../domain/record';
import { KIND_LABELS } from '../../../domain/recordLabels';
import { useCategories } from '../../../hooks/useRecordQueries';
import { useIsStackedLayout } from '../../../theme/layout';

const KIND_OPTIONS = RECORD_KINDS.map(kind => ({ value: kind, label: KIND_LABELS[kind] }));

const SORT_OPTIONS: Option<RecordSort | undefined>[] = [
  { value: 'updated', label: 'Updated' },
  { value: 'title', label: 'Title' },
  { value: 'date', label: 'Date' },
];
const RELEVANCE_OPTION = { value: undefined, label: 'Best match' };

interface FilterProps<Value> {
  name: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function Filter<Value>({ name, options, value, onChange }: FilterProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const unfilteredOption = { value: undefined, label: `All ${name.toLowerCase()}s` };
  const selectedLabel = options.find(option => option.value === value)?.label;
  return (
    <>
      <FilterChip
        label={selectedLabel ?? name}
        accessibilityLabel={`${name}, ${selectedLabel ?? unfilteredOption.label}`}
        isSelected={value !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={name}
          options={[unfilteredOption, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface RecordFilterBarProps {
  options: RecordListOptions;
  onChange: (changes: RecordListOptions) => void;
}

function SortButton({ options, onChange }: RecordFilterBarProps) {
  const [isOpen, setIsOpen] = useState(false);
  const isStacked = useIsStackedLayout();
  const isSearching = Boolean(options.searchText?.trim());
  const sort = options.sort ?? (isSearching ? undefined : 'updated');
  const { label } = SORT_OPTIONS.find(option => option.value === sort) ?? RELEVANCE_OPTION;
  return (
    <View className="grow items-end">
      {isStacked ? (
        <IconButton
          icon={ArrowDownUp}
          label={`Sort by, ${label}`}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Button
          label={label}
          accessibilityLabel={`Sort by, ${label}`}
          icon={ArrowDownUp}
          variant="text"
          size="inline"
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <OptionSheet
          title="Sort by"
          options={isSearching ? [RELEVANCE_OPTION, ...SORT_OPTIONS] : SORT_OPTIONS}
          value={sort}
          onChange={newSort => onChange({ sort: newSort })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

function useCategoryOptions(type: CategoryType): Option<string>[] {
  const { data: categories = [] } = useCategories(type);
  return categories.map(({ id, name }) => ({ value: id, label: name }));
}

export function RecordFilterBar({ options, onChange }: RecordFilterBarProps) {
  const roomOptions = useCategoryOptions('room');
  const tagOptions = useCategoryOptions('tag');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center gap-1.5 px-gutter"
    >
      <Filter
        name="Kind"
        options={KIND_OPTIONS}
        value={options.kind}
        onChange={kind => onChange({ kind })}
      />
      <Filter
        name="Room"
        options={roomOptions}
        value={options.roomId}
        onChange={roomId => onChange({ roomId })}
      />
      <Filter
        name="Tag"
        options={tagOptions}
        value={options.tagId}
        onChange={tagId => onChange({ tagId })}
      />
      <SortButton options={options} onChange={onChange} />
    </ScrollView>
  );
}
