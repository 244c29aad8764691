import { useController } from 'react-hook-form';
import { DateField } from '../../../components/fields/DateField';
import { FormTextField, type FormTextFieldProps } from '../../../components/fields/FormTextField';
import { SelectField } from '../../../components/fields/SelectField';
import type { RecordFormValues } from '../../../domain/recordForm';
import { useDraft } from '../../capture/DraftContext';

/** Returns the props that highlight the form field at `path` while it has an unconfirmed AI value. */
function useSuggestionProps(path: string) {
  const { isFieldPending, markFieldReviewed } = useDraft();
  return isFieldPending(path) ? { onConfirmSuggestion: () => markFieldReviewed(path) } : {};
}

export function RecordTextField(props: FormTextFieldProps<RecordFormValues>) {
  const suggestionProps = useSuggestionProps(props.name);
  return <FormTextField<RecordFormValues> {...props} {...suggestionProps} />;
}

interface RecordDateFieldProps {
  name: 'eventDate' | 'warrantyExpires';
  label: string;
}

export function RecordDateField({ name, label }: RecordDateFieldProps) {
  const { field } = useController<RecordFormValues, typeof name>({ name });
  const suggestionProps = useSuggestionProps(name);
  return (
    <DateField
      label={label}
      value={field.value}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
      {...suggestionProps}
    />
  );
}

interface RecordSelectFieldProps {
  name: 'kind' | 'sheen';
  label: string;
  optionLabels: Record<string, string>;
}

export function RecordSelectField({ name, label, optionLabels }: RecordSelectFieldProps) {
  const { field } = useController<RecordFormValues, typeof name>({ name });
  const suggestionProps = useSuggestionProps(name);
  const options = Object.entries(optionLabels).map(([value, text]) => ({ value, label: text }));
  return (
    <SelectField
      label={label}
      options={options}
      value={field.value}
      onChange={field.onChange}
      {...suggestionProps}
    />
  );
}
