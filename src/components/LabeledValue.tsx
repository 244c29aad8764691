import { View } from 'react-native';
import { Typography, type TypographyVariant } from './Typography';

interface LabeledValueProps {
  label: string;
  value: string;
  variant?: Extract<TypographyVariant, 'strong' | 'identifier' | 'body'>;
}

/** A value under its label. It wraps and is never truncated. */
export function LabeledValue({ label, value, variant = 'strong' }: LabeledValueProps) {
  return (
    <View className="gap-0.5">
      <Typography variant="overline" color="text-secondary">
        {label}
      </Typography>
      <Typography variant={variant} selectable={variant === 'body'}>
        {value}
      </Typography>
    </View>
  );
}
