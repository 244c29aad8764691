import { addInterval, type CalendarDate, type Interval } from '../../src/domain/calendarDate';
import { completeTask } from '../../src/services/tasks/completeTask';
import { saveTask, setTaskActive, type TaskDependencies } from '../../src/services/tasks/editTask';

interface SampleTask {
  title: string;
  recordTitle?: string;
  interval: Interval;
  /** The due date, in days from today. */
  dueDayOffset: number;
  notes?: string;
  /** One per completion, latest first. The completions are one interval apart. */
  completionNotes: string[];
  isPaused?: boolean;
}

const SAMPLE_TASKS: SampleTask[] = [
  {
    title: 'Replace furnace filter',
    recordTitle: 'Furnace',
    interval: { value: 3, unit: 'month' },
    dueDayOffset: -6,
    notes: '16 × 25 × 1. The arrow points at the blower.',
    completionNotes: ['Used the last spare', '', ''],
  },
  {
    title: 'Clean dishwasher filter',
    recordTitle: 'Dishwasher',
    interval: { value: 1, unit: 'month' },
    dueDayOffset: 1,
    completionNotes: ['', 'Ran a vinegar cycle too', '', ''],
  },
  {
    title: 'Flush water heater',
    recordTitle: 'Water heater',
    interval: { value: 1, unit: 'year' },
    dueDayOffset: 16,
    completionNotes: ['A little sediment'],
  },
  {
    title: 'Test smoke alarms',
    interval: { value: 1, unit: 'month' },
    dueDayOffset: 27,
    completionNotes: ['New battery in the hall', ''],
  },
  {
    title: 'Clear the gutters',
    interval: { value: 6, unit: 'month' },
    dueDayOffset: 97,
    completionNotes: [],
  },
  {
    title: 'Mow the lawn',
    interval: { value: 2, unit: 'week' },
    dueDayOffset: -62,
    completionNotes: ['Last cut of the season', ''],
    isPaused: true,
  },
];

/** Saves the sample tasks and their history through the app's services. */
export async function loadSampleTasks(
  dependencies: TaskDependencies,
  recordIdsByTitle: Map<string | undefined, string>,
  today: CalendarDate,
): Promise<void> {
  for (const { title, interval, notes = '', ...sample } of SAMPLE_TASKS) {
    const nextDue = addInterval(today, { value: sample.dueDayOffset, unit: 'day' });
    const taskId = await saveTask(dependencies, {
      values: {
        title,
        intervalValue: String(interval.value),
        intervalUnit: interval.unit,
        nextDue,
        recordId: recordIdsByTitle.get(sample.recordTitle) ?? null,
        notes,
      },
    });
    for (const [index, note] of sample.completionNotes.entries()) {
      const doneOn = addInterval(nextDue, { ...interval, value: -(index + 1) * interval.value });
      await completeTask(dependencies, { taskId, doneOn, note });
    }
    if (sample.isPaused) await setTaskActive(dependencies, { taskId, isActive: false });
  }
}
