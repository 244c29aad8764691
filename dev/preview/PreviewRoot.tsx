import { useLayoutEffect, useMemo, useSyncExternalStore, type PropsWithChildren } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MIN_NOTCHED_HEIGHT = 700;

function subscribeToResize(listener: () => void) {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

function getInsets(hasSystemBars: boolean, height: number) {
  const noInsets = { top: 0, bottom: 0, left: 0, right: 0 };
  if (!hasSystemBars) return noInsets;
  return height < MIN_NOTCHED_HEIGHT
    ? { ...noInsets, top: 20 }
    : { ...noInsets, top: 47, bottom: 34 };
}

interface PreviewRootProps {
  phoneElement: HTMLElement;
  forceSystemBars: boolean;
}

/** Supplies the safe area of the simulated phone. */
export function PreviewRoot({
  phoneElement,
  forceSystemBars,
  children,
}: PropsWithChildren<PreviewRootProps>) {
  const width = useSyncExternalStore(subscribeToResize, () => phoneElement.clientWidth);
  const height = useSyncExternalStore(subscribeToResize, () => phoneElement.clientHeight);
  const hasSystemBars = forceSystemBars || width < window.innerWidth;
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = useMemo(() => getInsets(hasSystemBars, height), [hasSystemBars, height]);

  useLayoutEffect(() => {
    phoneElement.style.setProperty('--inset-top', `${insets.top}px`);
    phoneElement.style.setProperty('--inset-bottom', `${insets.bottom}px`);
  }, [phoneElement, insets]);

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
