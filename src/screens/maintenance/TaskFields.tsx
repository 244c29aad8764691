import Repeat from 'lucide-react-native/icons/repeat';
import { useController } from 'react-hook-form';
import { DateField } from '../../components/fields/DateField';
import { FieldPair } from '../../components/fields/FieldPair';
import { FormTextField } from '../../components/fields/FormTextField';
import { SelectField } from '../../components/fields/SelectField';
import { Footnote } from '../../components/Footnote';
import type { Option } from '../../components/sheets/OptionSheet';
import type { IntervalUnit } from '../../domain/calendarDate';
import type { TaskFormValues } from '../../domain/taskForm';
import { RecordField } from '../records/RecordField';

const UNIT_OPTIONS: Option<IntervalUnit>[] = [
  { value: 'day', label: 'Days' },
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' },
  { value: 'year', label: 'Years' },
];

function useFieldProps<Name extends keyof TaskFormValues>(name: Name) {
  const { value, onChange } = useController<TaskFormValues, Name>({ name }).field;
  return { value, onChange };
}

export function TaskFields({ isNewTask }: { isNewTask: boolean }) {
  const unitProps = useFieldProps('intervalUnit');
  const dueDateProps = useFieldProps('nextDue');
  const recordProps = useFieldProps('recordId');
  return (
    <>
      <FormTextField<TaskFormValues> name="title" label="Title" placeholder="What needs doing?" />
      <FieldPair>
        <FormTextField<TaskFormValues>
          name="intervalValue"
          label="Repeat every"
          keyboardType="number-pad"
          selectTextOnFocus
        />
        <SelectField label="Unit" options={UNIT_OPTIONS} {...unitProps} />
      </FieldPair>
      <Footnote icon={Repeat} text="Counted from the day you mark it done." />
      <DateField label={isNewTask ? 'First due' : 'Next due'} {...dueDateProps} />
      <RecordField label="Linked record" {...recordProps} />
      <FormTextField<TaskFormValues>
        name="notes"
        label="Notes"
        placeholder="Sizes, part numbers, steps"
        multiline
        scrollEnabled={false}
      />
    </>
  );
}
