import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import { Button, type ButtonProps } from './Button';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

interface EmptyListViewProps {
  icon?: IconSource;
  tone?: Tone;
  illustration?: ReactNode;
  title: string;
  message: string;
  action?: ButtonProps | false;
}

/** Says why there is no content, and what to do next. */
export function EmptyListView({
  icon,
  tone,
  illustration,
  title,
  message,
  action,
  children,
}: PropsWithChildren<EmptyListViewProps>) {
  return (
    <View className="items-center gap-3 px-gutter py-7">
      {illustration}
      {icon && <IconTile icon={icon} tone={tone} size="large" />}
      <View className="max-w-80 gap-1.5">
        <Typography variant="heading" role="heading" className="text-center">
          {title}
        </Typography>
        <Typography color="text-secondary" className="text-center">
          {message}
        </Typography>
      </View>
      {action && <Button size="small" {...action} />}
      {children}
    </View>
  );
}
