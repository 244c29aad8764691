import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';

export function PrivacyScreen() {
  return (
    <Screen>
      <NavigationBar title="Privacy" />
    </Screen>
  );
}
