import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';

export function RestoreScreen() {
  return (
    <Screen>
      <NavigationBar title="Restore" />
    </Screen>
  );
}
