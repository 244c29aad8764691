import { useController } from 'react-hook-form';
import { DateField } from '../../../components/fields/DateField';
import { FormTextField, type FormTextFieldProps } from '../../../components/fields/FormTextField';
import { SelectField } from '../../../components/fields/SelectField';
import type { RecordFormValues } from '../../../domain/recordForm';

export function RecordTextField(props: FormTextFieldProps<RecordFormValues>) {
  return <FormTextField<RecordFormValues> {...props} />;
}

interface RecordDateFieldProps {
  name: 'eventDate' | 'warrantyExpires';
  label: string;
}

export function RecordDateField({ name, label }: RecordDateFieldProps) {
  const { field } = useController<RecordFormValues, typeof name>({ name });
  return (
    <DateField
      label={label}
      value={field.value}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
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
  const options = Object.entries(optionLabels).map(([value, text]) => ({ value, label: text }));
  return (
    <SelectField label={label} options={options} value={field.value} onChange={field.onChange} />
  );
}
