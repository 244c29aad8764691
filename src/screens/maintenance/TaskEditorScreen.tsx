import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';

export function TaskEditorScreen() {
  return (
    <Screen>
      <NavigationBar title="New task" />
    </Screen>
  );
}
