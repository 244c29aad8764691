import { useIsFocused } from '@react-navigation/native';
import clsx from 'clsx';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoofIllustration } from '../../components/artwork/RoofIllustration';
import { IconButton } from '../../components/IconButton';
import { Typography } from '../../components/Typography';
import { useIsShortScreen } from '../../theme/layout';

/** On a narrower screen, the `display` variant wraps the first launch title. */
const MIN_DISPLAY_TITLE_WIDTH = 390;

interface PlansLayoutProps {
  title: string;
  message: string;
  onClose: () => void;
}

/** The frame of first launch and Plans. Its brand panel takes the height that `children` leave. */
export function PlansLayout({
  title,
  message,
  onClose,
  children,
}: PropsWithChildren<PlansLayoutProps>) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isShort = useIsShortScreen();
  const isNarrow = useSafeAreaFrame().width < MIN_DISPLAY_TITLE_WIDTH;
  return (
    <View className="flex-1 bg-background">
      {isFocused && <StatusBar barStyle="light-content" />}
      {/* Outside the scroll view, so that the light status bar stays on green. */}
      <View className="bg-brand" style={{ height: insets.top }} />
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View
          className={clsx(
            'grow overflow-hidden rounded-b-sheet bg-brand',
            isShort ? 'min-h-24' : 'min-h-36',
          )}
        >
          <View className={clsx('absolute bottom-0 left-0 right-0', isShort ? 'top-2' : 'top-7')}>
            <RoofIllustration />
          </View>
          <View className="flex-row items-center justify-between px-gutter pt-2">
            <Typography variant="heading" color="on-brand">
              Gable
            </Typography>
            <IconButton icon={X} label="Close" variant="onBrand" onPress={onClose} />
          </View>
        </View>
        <View
          className={clsx('px-gutter', isShort ? 'gap-2.5 pt-3' : 'gap-3.5 pt-5')}
          style={{ paddingBottom: insets.bottom }}
        >
          <View className={isShort ? 'gap-0.5' : 'gap-2'}>
            <Typography variant={isShort || isNarrow ? 'title' : 'display'} role="heading">
              {title}
            </Typography>
            <Typography variant={isShort ? 'caption' : 'body'} color="text-secondary">
              {message}
            </Typography>
          </View>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
