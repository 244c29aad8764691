import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Typography } from '../Typography';
import { useAnnouncement } from '../useAnnouncement';

export interface FieldProps {
  label: string;
  error?: string;
  /** When given, the field is highlighted as an unconfirmed AI value and has a confirm button. */
  onConfirmSuggestion?: () => void;
}

type FieldFrameProps = FieldProps & { isFocused?: boolean };

function getStateClasses({ error, onConfirmSuggestion, isFocused }: FieldFrameProps): string {
  if (error) return 'border-danger bg-surface';
  if (onConfirmSuggestion) return 'border-suggestion bg-suggestion-subtle';
  return isFocused ? 'border-primary bg-surface' : 'border-border-strong bg-surface';
}

/** The label, border and error message around an input. */
export function FieldFrame({ children, ...props }: PropsWithChildren<FieldFrameProps>) {
  const { label, error, onConfirmSuggestion, isFocused } = props;
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View className="gap-1.5">
      <Typography
        aria-hidden
        variant="label"
        color={isFocused && !error ? 'primary' : 'text-secondary'}
      >
        {label}
      </Typography>
      <View
        className={clsx(
          'min-h-12 flex-row items-center rounded-control border',
          getStateClasses(props),
        )}
      >
        {children}
        {onConfirmSuggestion && (
          <IconButton
            icon={Check}
            variant="suggestion"
            label={`Confirm suggested ${label.toLowerCase()}`}
            onPress={onConfirmSuggestion}
          />
        )}
      </View>
      {error ? (
        <View className="flex-row gap-1.5">
          <View className="pt-0.5">
            <Icon icon={CircleAlert} color="danger" size={14} />
          </View>
          <Typography role="alert" variant="caption" color="danger" className="flex-1">
            {error}
          </Typography>
        </View>
      ) : null}
    </View>
  );
}
