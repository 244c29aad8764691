import clsx from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { joinParts } from '../domain/text';
import { getToneColors, type Tone } from '../theme/colors';
import { useIsStackedLayout } from '../theme/layout';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconSource } from './Icon';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

interface InlineAlertProps {
  /** A `danger` alert is announced. */
  tone: Tone;
  icon?: IconSource;
  title?: string;
  message: string;
  action?: ButtonProps;
}

export function InlineAlert({
  tone,
  icon = CircleAlert,
  title,
  message,
  action,
}: InlineAlertProps) {
  const isStacked = useIsStackedLayout();
  const { foreground, background } = getToneColors(tone);
  useAnnouncement(tone === 'danger' ? joinParts([title, message], '. ') : undefined);
  const button = action && <Button size="small" {...action} />;

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={clsx('gap-3 rounded-panel px-3.5 py-3', `bg-${background}`)}
    >
      <View className="flex-row items-center gap-3">
        <Icon icon={icon} color={foreground} />
        <View className="flex-1">
          {title ? <Typography variant="strong">{title}</Typography> : null}
          <Typography variant="caption" color={title ? 'text-secondary' : 'text'}>
            {message}
          </Typography>
        </View>
        {!isStacked && button}
      </View>
      {isStacked && button}
    </View>
  );
}
