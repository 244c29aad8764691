import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../domain/search/query';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';

interface SearchFieldProps extends BaseTextInputProps {
  /** Also the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  return (
    <View className="min-h-12 flex-row items-center rounded-control border border-border-strong bg-surface pl-3.5">
      <Icon icon={Search} color="text-secondary" />
      <BaseTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        className="px-2.5 font-sans"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          variant="plain"
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
