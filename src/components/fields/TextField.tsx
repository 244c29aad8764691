import clsx from 'clsx';
import { useState, type ReactNode } from 'react';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  spellCheck: false,
} as const;

export interface TextFieldProps extends FieldProps, Omit<BaseTextInputProps, 'onFocus' | 'onBlur'> {
  /** A model, serial or color code: monospaced, without autocorrection. */
  isIdentifier?: boolean;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  onConfirmSuggestion,
  isIdentifier,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      error={error}
      onConfirmSuggestion={onConfirmSuggestion}
      isFocused={isFocused}
    >
      <BaseTextInput
        aria-label={label}
        autoComplete="off"
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={clsx(
          'pl-3.5',
          !trailing && !onConfirmSuggestion && 'pr-3.5',
          isIdentifier ? 'font-mono' : 'font-sans',
          inputProps.multiline && 'min-h-24',
        )}
        {...(isIdentifier && IDENTIFIER_INPUT_PROPS)}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
}
