import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { DetailHeading } from '../../components/DetailHeading';
import { LabeledValue } from '../../components/LabeledValue';
import { RecordRow } from '../../components/RecordRow';
import { Typography } from '../../components/Typography';
import { useToday } from '../../contexts/TodayContext';
import { getTaskStatus, type MaintenanceTask, type TaskStatus } from '../../domain/task';
import { formatDueDate, formatDueDetail, formatInterval } from '../../domain/taskLabels';
import { useRecordSummary } from '../../hooks/useRecordQueries';
import { getToneColors, type Tone } from '../../theme/colors';
import { ReadOnlyBanner } from '../plans/ReadOnlyBanner';

const STATUS_TONES: Record<TaskStatus, Tone> = {
  overdue: 'danger',
  dueSoon: 'warning',
  scheduled: 'primary',
  paused: 'neutral',
};

function DueSummary({ task }: { task: MaintenanceTask }) {
  const today = useToday();
  const { foreground, background } = getToneColors(STATUS_TONES[getTaskStatus(task, today)]);
  return (
    <View accessible className={`gap-0.5 rounded-panel p-4 bg-${background}`}>
      <Typography variant="title" color={foreground}>
        {task.isActive ? formatDueDate(task.nextDue, today) : 'Paused'}
      </Typography>
      <Typography variant="caption">
        {task.isActive ? formatDueDetail(task.nextDue, today) : 'No reminders until you resume it.'}
      </Typography>
    </View>
  );
}

export function TaskOverview({ task }: { task: MaintenanceTask }) {
  const navigation = useNavigation();
  const { data: record } = useRecordSummary(task.recordId);
  return (
    <>
      <DetailHeading overline={formatInterval(task.interval)} title={task.title} />
      <DueSummary task={task} />
      <ReadOnlyBanner />
      {record && (
        <Card>
          <RecordRow
            record={record}
            onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
          />
        </Card>
      )}
      {task.notes !== null && (
        <Card className="p-4">
          <LabeledValue label="Notes" value={task.notes} variant="body" />
        </Card>
      )}
    </>
  );
}
