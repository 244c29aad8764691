import { LargeTitleBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';

export function MaintenanceScreen() {
  return (
    <Screen>
      <LargeTitleBar title="Maintenance" />
    </Screen>
  );
}
