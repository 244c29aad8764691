import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';

export function ExportScreen() {
  return (
    <Screen>
      <NavigationBar title="Export all" />
    </Screen>
  );
}
