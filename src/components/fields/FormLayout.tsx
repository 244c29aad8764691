import {
  createContext,
  useCallback,
  useRef,
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View, type TextInput } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomInset } from '../../theme/layout';
import { ScreenFooter } from '../Screen';

/** Space between the caret and the keyboard: the footer and a field's error message. */
const CARET_OFFSET = 130;
const FOOTER_KEYBOARD_GAP = 12;
/** Space above an input that is scrolled into view, for its label. */
const LABEL_OFFSET = 48;

export const ScrollToInputContext = createContext<((input: TextInput) => void) | null>(null);

/** Scrolling fields with a footer that stays above the keyboard. */
export function FormLayout({ footer, children }: PropsWithChildren<{ footer: ReactNode }>) {
  const bottomInset = useBottomInset();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);

  const scrollToInput = useCallback((input: TextInput) => {
    if (!contentRef.current) return;
    input.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - LABEL_OFFSET) }),
    );
  }, []);

  return (
    <ScrollToInputContext value={scrollToInput}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={CARET_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <View ref={contentRef} collapsable={false} className="gap-3 px-gutter pb-6">
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset - FOOTER_KEYBOARD_GAP }}>
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </ScrollToInputContext>
  );
}
