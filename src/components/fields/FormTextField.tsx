import { useContext, useImperativeHandle, useRef } from 'react';
import { useController, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import type { TextInput, TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { ScrollToInputContext } from './FormLayout';
import { TextField, type TextFieldProps } from './TextField';

const NEXT_FIELD_PROPS: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to the surrounding `FormProvider`. Typing re-renders only this field. */
export function FormTextField<Values extends FieldValues>({
  name,
  ...textFieldProps
}: FormTextFieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<Values>({ name });
  const scrollToInput = useContext(ScrollToInputContext);
  const inputRef = useRef<TextInput>(null);

  // After a failed validation, the form calls `focus` on the first field that has an error.
  useImperativeHandle(ref, () => ({
    focus() {
      if (!inputRef.current) return;
      inputRef.current.focus();
      scrollToInput?.(inputRef.current);
    },
  }));

  return (
    <TextField
      ref={inputRef}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...(!textFieldProps.multiline && NEXT_FIELD_PROPS)}
      {...textFieldProps}
    />
  );
}
