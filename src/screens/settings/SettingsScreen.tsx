import { LargeTitleBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';

export function SettingsScreen() {
  return (
    <Screen>
      <LargeTitleBar title="Settings" />
    </Screen>
  );
}
