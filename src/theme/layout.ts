import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, TAB_BAR_HEIGHT } from './metrics';

const MIN_SIDE_BY_SIDE_WIDTH = 335;
const MIN_REGULAR_HEIGHT = 760;
const MIN_BOTTOM_INSET = 12;

/** True on a narrow screen or with large text, where side-by-side content stacks. */
export function useIsStackedLayout(): boolean {
  return useSafeAreaFrame().width / useWindowDimensions().fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}

/** True where a screen's content and its buttons fit together only in a compact form. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}

/** The distance that controls keep from the bottom edge. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_INSET);
}

/** The content style with which a tab's list scrolls clear of the tab bar. */
export function useTabContentStyle() {
  return {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: useBottomInset() + TAB_BAR_HEIGHT + SCREEN_MARGIN,
  };
}
