import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface NavigationBarProps {
  title?: string;
  leadingButton?: 'back' | 'close';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
}

/** The bar of a pushed screen. `children` are its trailing buttons. */
export function NavigationBar({
  title,
  leadingButton = 'back',
  onLeadingPress,
  children,
}: PropsWithChildren<NavigationBarProps>) {
  const navigation = useNavigation();
  const isBack = leadingButton === 'back';
  return (
    <View className="flex-row items-center gap-2 px-gutter pb-3 pt-2">
      <IconButton
        icon={isBack ? ChevronLeft : X}
        label={isBack ? 'Back' : 'Close'}
        onPress={onLeadingPress ?? (() => navigation.goBack())}
      />
      <View className="flex-1">
        {title ? (
          <Typography variant="heading" role="heading" numberOfLines={2} className="text-center">
            {title}
          </Typography>
        ) : null}
      </View>
      <View className="min-w-touch flex-row justify-end gap-2">{children}</View>
    </View>
  );
}

/** The bar of a tab's root screen. `children` are its trailing buttons. */
export function LargeTitleBar({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-gutter pb-3 pt-2">
      <Typography
        variant="display"
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="flex-1"
      >
        {title}
      </Typography>
      {children}
    </View>
  );
}
