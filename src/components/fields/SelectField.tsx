import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/colors';
import { Button } from '../Button';
import type { Option } from '../sheets/OptionSheet';
import { Sheet } from '../sheets/Sheet';
import { FieldButton, FieldValue } from './FieldButton';
import { FieldFrame, type FieldProps } from './FieldFrame';

const styles = StyleSheet.create({
  transparentOverlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
});

interface SelectProps<Value extends string> extends FieldProps {
  /** An option with the empty string as its value is styled as a placeholder. */
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function renderPickerItems(options: Option<string>[]) {
  return options.map(option => <Picker.Item key={option.value} {...option} />);
}

function getValueProps<Value extends string>(props: SelectProps<Value>) {
  const { options, value, onConfirmSuggestion } = props;
  const text = options.find(option => option.value === value)?.label ?? '';
  return { text, isPlaceholder: value === '', icon: onConfirmSuggestion ? undefined : ChevronDown };
}

function Wheel<Value extends string>({ label, options, value, onChange }: SelectProps<Value>) {
  const colors = useColors();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <>
      <Picker
        accessibilityLabel={`${label} options`}
        selectedValue={selectedValue}
        onValueChange={newValue => setSelectedValue(newValue)}
        itemStyle={{ color: colors.text }}
      >
        {renderPickerItems(options)}
      </Picker>
      <Button label="Done" onPress={() => onChange(selectedValue)} />
    </>
  );
}

function WheelSelect<Value extends string>(props: SelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  function commitValue(value: Value) {
    setIsOpen(false);
    props.onChange(value);
  }
  return (
    <>
      <FieldButton label={props.label} {...getValueProps(props)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={props.label} onClose={() => setIsOpen(false)}>
          <Wheel {...props} onChange={commitValue} />
        </Sheet>
      )}
    </>
  );
}

/** The system picker lies invisibly over the styled value, and takes its touches and focus. */
function DialogSelect<Value extends string>(props: SelectProps<Value>) {
  const { label, options, value, onChange } = props;
  return (
    <View className="flex-1">
      <View aria-hidden>
        <FieldValue {...getValueProps(props)} />
      </View>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={newValue => onChange(newValue)}
        style={styles.transparentOverlay}
      >
        {renderPickerItems(options)}
      </Picker>
    </View>
  );
}

export function SelectField<Value extends string>(props: SelectProps<Value>) {
  const { label, error, onConfirmSuggestion } = props;
  return (
    <FieldFrame label={label} error={error} onConfirmSuggestion={onConfirmSuggestion}>
      {Platform.OS === 'ios' ? <WheelSelect {...props} /> : <DialogSelect {...props} />}
    </FieldFrame>
  );
}
