import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { Typography } from './Typography';
import { formatNumber } from '../domain/text';

interface DisclosureRowProps {
  title: string;
  count: number;
  isExpanded: boolean;
  onPress: () => void;
}

/** The row that expands and collapses a group, such as "Expired · 4". */
export function DisclosureRow({ title, count, isExpanded, onPress }: DisclosureRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${formatNumber(count)}`}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-2 px-4 py-3 active:bg-surface-muted"
    >
      <Typography variant="strong" className="flex-1">
        {title}
        <Typography
          variant="strong"
          color="text-secondary"
        >{` · ${formatNumber(count)}`}</Typography>
      </Typography>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
    </Pressable>
  );
}
