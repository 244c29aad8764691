import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';

export function TaskDetailScreen() {
  return (
    <Screen>
      <NavigationBar title="Task" />
    </Screen>
  );
}
