import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { formatNumber, joinParts } from '../domain/text';
import type { ColorName } from '../theme/colors';
import { Button } from './Button';
import { Typography } from './Typography';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void } | false;
}

/** Content under a serif heading, with an optional text button. */
export function Section({ title, action, children }: PropsWithChildren<SectionProps>) {
  return (
    <View>
      <View
        className={clsx(
          'min-h-touch flex-row flex-wrap items-center justify-between gap-x-3',
          !action && 'pt-2.5 pb-1.5',
        )}
      >
        <Typography variant="heading" role="heading">
          {title}
        </Typography>
        {action && <Button variant="text" size="inline" {...action} />}
      </View>
      <View className="gap-3">{children}</View>
    </View>
  );
}

interface GroupHeadingProps {
  title: string;
  count?: number;
  color?: ColorName;
  className?: string;
}

/** The small heading above a group of rows, such as "ACTIVE · 3". */
export function GroupHeading({
  title,
  count,
  color = 'text-secondary',
  className,
}: GroupHeadingProps) {
  return (
    <Typography variant="overline" role="heading" color={color} className={className}>
      {joinParts([title, count !== undefined && formatNumber(count)])}
    </Typography>
  );
}
