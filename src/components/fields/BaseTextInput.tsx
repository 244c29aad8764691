import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import clsx from 'clsx';
import { cssInterop } from 'nativewind';
import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColors } from '../../theme/colors';

cssInterop(BottomSheetTextInput, { className: 'style' });

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Required inside a `Sheet`, so that the sheet moves above the keyboard. */
  isInSheet?: boolean;
}

export function BaseTextInput({ ref, isInSheet, className, ...inputProps }: BaseTextInputProps) {
  const colors = useColors();
  const props: TextInputProps = {
    placeholderTextColor: colors['text-secondary'],
    cursorColor: colors.primary,
    maxFontSizeMultiplier: 2,
    className: clsx('min-w-0 flex-1 self-stretch py-3 text-input text-text', className),
    ...inputProps,
  };
  return isInSheet ? <BottomSheetTextInput {...props} /> : <TextInput ref={ref} {...props} />;
}
