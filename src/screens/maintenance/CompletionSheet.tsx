import { zodResolver } from '@hookform/resolvers/zod';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { Controller, FormProvider, useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { DateField } from '../../components/fields/DateField';
import { FormTextField } from '../../components/fields/FormTextField';
import { Footnote } from '../../components/Footnote';
import { SaveErrorAlert } from '../../components/SaveErrorAlert';
import { Sheet } from '../../components/sheets/Sheet';
import { useToday } from '../../contexts/TodayContext';
import { formatDate } from '../../domain/calendarDate';
import { getNextDueDate, type MaintenanceTask } from '../../domain/task';
import { createCompletionSchema, type CompletionFormValues } from '../../domain/taskForm';
import { useCompletionFeedback } from '../../hooks/useCompletionFeedback';
import { useSaveCompletion } from '../../hooks/useTaskMutations';
import { useSingleSubmit } from '../../hooks/useWriteMutation';

interface CompletionSheetProps {
  task: MaintenanceTask;
  initialNote: string;
  /** `unsavedNote` is the next `initialNote`, so that dismissing the sheet loses no text. */
  onClose: (unsavedNote: string) => void;
}

/** Logs a completion with a date and a note. */
export function CompletionSheet({ task, initialNote, onClose }: CompletionSheetProps) {
  const today = useToday();
  const showCompletionFeedback = useCompletionFeedback();
  const mutation = useSaveCompletion();
  const submitOnce = useSingleSubmit(mutation);
  const form = useForm({
    defaultValues: { doneOn: today, note: initialNote },
    resolver: zodResolver(createCompletionSchema(today), undefined, { raw: true }),
  });
  const nextDue = getNextDueDate(task, useWatch({ control: form.control, name: 'doneOn' }));
  const dueDateChange = nextDue === task.nextDue ? 'stays' : 'will be';

  const saveCompletion = form.handleSubmit(values =>
    submitOnce({ taskId: task.id, ...values }, result => {
      onClose('');
      showCompletionFeedback(result);
    }),
  );

  return (
    <Sheet title="When was it done?" onClose={() => onClose(form.getValues('note'))}>
      <FormProvider {...form}>
        <Controller
          control={form.control}
          name="doneOn"
          render={({ field, fieldState }) => (
            <DateField
              label="Date done"
              value={field.value}
              maximumDate={today}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField<CompletionFormValues>
          isInSheet
          multiline
          name="note"
          label="Note"
          placeholder="Optional"
        />
      </FormProvider>
      <Footnote
        icon={CalendarClock}
        text={`The next due date ${dueDateChange} ${formatDate(nextDue)}.`}
      />
      <SaveErrorAlert error={mutation.error} />
      <Button
        label="Add to history"
        isLoading={mutation.isPending}
        onPress={() => void saveCompletion()}
      />
    </Sheet>
  );
}
