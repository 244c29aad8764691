import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { joinParts } from '../domain/text';
import { Icon } from './Icon';
import { Typography } from './Typography';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-3.5 py-3';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** A short value before the trailing element. */
  value?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  leading,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="border-strong" size={18} />,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Typography variant="strong" numberOfLines={2}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" color="text-secondary">
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {value ? <Typography color="text-secondary">{value}</Typography> : null}
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={joinParts([title, subtitle, value], ', ')}
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:bg-surface-muted`}
    >
      {content}
    </Pressable>
  );
}
