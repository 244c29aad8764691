import AirVent from 'lucide-react-native/icons/air-vent';
import AlarmSmoke from 'lucide-react-native/icons/alarm-smoke';
import Droplets from 'lucide-react-native/icons/droplets';
import Leaf from 'lucide-react-native/icons/leaf';
import type { IconSource } from '../../components/Icon';
import type { Interval } from '../../domain/calendarDate';
import type { TaskFormValues } from '../../domain/taskForm';

interface TaskTemplate {
  id: string;
  icon: IconSource;
  title: string;
  interval: Interval;
  notes: string;
}

export const TASK_TEMPLATES: TaskTemplate[] = [
  {
    id: 'furnaceFilter',
    icon: AirVent,
    title: 'Replace furnace filter',
    interval: { value: 3, unit: 'month' },
    notes: 'The size is printed on the old filter’s frame. Point the arrow toward the furnace.',
  },
  {
    id: 'smokeAlarms',
    icon: AlarmSmoke,
    title: 'Test smoke alarms',
    interval: { value: 1, unit: 'month' },
    notes: 'Hold the test button on each alarm until it sounds.',
  },
  {
    id: 'gutters',
    icon: Leaf,
    title: 'Clear the gutters',
    interval: { value: 6, unit: 'month' },
    notes: 'Run a hose afterward to check that the downspouts drain.',
  },
  {
    id: 'waterHeater',
    icon: Droplets,
    title: 'Flush water heater',
    interval: { value: 1, unit: 'year' },
    notes: 'Follow the steps in the heater’s manual, and let the water cool first.',
  },
];

/** Returns the form fields that the template with `templateId` prefills. */
export function getTemplateValues(templateId: string | undefined): Partial<TaskFormValues> {
  const template = TASK_TEMPLATES.find(({ id }) => id === templateId);
  if (!template) return {};
  const { title, interval, notes } = template;
  return { title, intervalValue: String(interval.value), intervalUnit: interval.unit, notes };
}
