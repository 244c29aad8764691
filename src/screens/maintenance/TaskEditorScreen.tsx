import { FallbackScreen } from '../../components/FallbackScreen';
import { useToday } from '../../contexts/TodayContext';
import { createEmptyTaskValues, toTaskFormValues } from '../../domain/taskForm';
import { useTask } from '../../hooks/useTaskQueries';
import type { RootScreenProps } from '../../navigation/types';
import { TaskEditor } from './TaskEditor';
import { getTemplateValues } from './taskTemplates';

function ExistingTaskEditor({ taskId, onSaved }: { taskId: string; onSaved: () => void }) {
  const query = useTask(taskId);
  if (!query.data) return <FallbackScreen subject="task" query={query} />;
  return <TaskEditor taskId={taskId} values={toTaskFormValues(query.data)} onSaved={onSaved} />;
}

export function TaskEditorScreen({ navigation, route }: RootScreenProps<'TaskEditor'>) {
  const today = useToday();
  const { taskId, recordId, templateId } = route.params;
  const emptyValues = createEmptyTaskValues(today);
  const goBack = () => navigation.goBack();

  if (taskId) return <ExistingTaskEditor taskId={taskId} onSaved={goBack} />;
  if (recordId) return <TaskEditor values={{ ...emptyValues, recordId }} onSaved={goBack} />;
  return (
    <TaskEditor
      values={{ ...emptyValues, ...getTemplateValues(templateId) }}
      onSelectTemplate={templateId ? undefined : id => navigation.setParams({ templateId: id })}
      onSaved={newTaskId => navigation.replace('TaskDetail', { taskId: newTaskId })}
    />
  );
}
