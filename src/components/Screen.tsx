import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../theme/layout';
import { BackgroundFade } from './BackgroundFade';

const FOOTER_FADE_POSITION = { top: -14, height: 14 };

/** The root of a screen: the background, clear of the status bar. */
export function Screen({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {children}
    </View>
  );
}

/** Scrolling content with the screen margins. Without a footer it clears the home indicator. */
export function ScreenContent({
  hasFooter = false,
  children,
}: PropsWithChildren<{ hasFooter?: boolean }>) {
  const bottomInset = useBottomInset();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow pb-4">
      <View
        className="grow gap-3.5 px-gutter"
        style={{ paddingBottom: hasFooter ? 0 : bottomInset }}
      >
        {children}
      </View>
    </ScrollView>
  );
}

/** Holds the primary action above the home indicator. */
export function ScreenFooter({ className, children }: PropsWithChildren<{ className?: string }>) {
  const bottomInset = useBottomInset();
  return (
    <View
      className={clsx('gap-2 bg-background px-gutter pt-3', className)}
      style={{ paddingBottom: bottomInset }}
    >
      <BackgroundFade position={FOOTER_FADE_POSITION} />
      {children}
    </View>
  );
}
