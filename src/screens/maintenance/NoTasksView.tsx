import { useNavigation } from '@react-navigation/native';
import { CalendarIllustration } from '../../components/artwork/CalendarIllustration';
import { EmptyListView } from '../../components/EmptyListView';
import { useCanEdit } from '../../contexts/EntitlementContext';
import { TaskTemplateList } from './TaskTemplateList';

export function NoTasksView() {
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  return (
    <>
      <EmptyListView
        illustration={<CalendarIllustration />}
        title="No tasks yet"
        message={
          canEdit
            ? 'Tap + to add a job that repeats. Mark it done and Gable sets the next date.'
            : 'With a plan, Gable keeps track of the jobs that repeat around your home.'
        }
      />
      {canEdit && (
        <TaskTemplateList
          onSelect={templateId => navigation.navigate('TaskEditor', { templateId })}
        />
      )}
    </>
  );
}
