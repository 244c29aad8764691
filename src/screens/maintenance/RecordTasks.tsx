import { useNavigation } from '@react-navigation/native';
import { CardList } from '../../components/Card';
import { QueryFallback } from '../../components/QueryFallback';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import { useCanEdit } from '../../contexts/EntitlementContext';
import { useRecordTasks } from '../../hooks/useTaskQueries';
import { TaskRow } from './TaskRow';
import { usePrimaryTaskAction } from './usePrimaryTaskAction';

function RecordTaskList({ recordId }: { recordId: string }) {
  const query = useRecordTasks(recordId);
  const runPrimaryAction = usePrimaryTaskAction();
  if (!query.data) return <QueryFallback query={query} subject="its tasks" />;
  return (
    <CardList>
      {query.data.map(task => (
        <TaskRow key={task.id} task={task} isRecordHidden onPrimaryAction={runPrimaryAction} />
      ))}
    </CardList>
  );
}

/** The Maintenance section of a record's detail. */
export function RecordTasks({ recordId, hasTasks }: { recordId: string; hasTasks: boolean }) {
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  if (!hasTasks && !canEdit) return null;

  const addTask = () => navigation.navigate('TaskEditor', { recordId });

  return (
    <Section title="Maintenance" action={canEdit && { label: 'Add task', onPress: addTask }}>
      {hasTasks ? (
        <RecordTaskList recordId={recordId} />
      ) : (
        <Typography variant="caption" color="text-secondary">
          Add a job that repeats, like a cleaning or a checkup.
        </Typography>
      )}
    </Section>
  );
}
