import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { Button } from '../../components/Button';
import { FallbackScreen } from '../../components/FallbackScreen';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen, ScreenFooter } from '../../components/Screen';
import { useCanEdit } from '../../contexts/EntitlementContext';
import { useTask } from '../../hooks/useTaskQueries';
import type { RootScreenProps } from '../../navigation/types';
import { TaskActions } from './TaskActions';
import { TaskHistoryList } from './TaskHistoryList';
import { TaskOverview } from './TaskOverview';
import { getPrimaryActionLabel, usePrimaryTaskAction } from './usePrimaryTaskAction';

export function TaskDetailScreen({ route }: RootScreenProps<'TaskDetail'>) {
  const canEdit = useCanEdit();
  const runPrimaryAction = usePrimaryTaskAction();
  const query = useTask(route.params.taskId);
  const task = query.data;
  if (!task) return <FallbackScreen subject="task" query={query} />;

  return (
    <Screen>
      <NavigationBar>{canEdit && <TaskActions task={task} />}</NavigationBar>
      <TaskHistoryList task={task} header={<TaskOverview task={task} />} />
      {canEdit && (
        <ScreenFooter>
          <Button
            label={getPrimaryActionLabel(task)}
            icon={task.isActive ? Check : Play}
            onPress={() => runPrimaryAction(task)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
