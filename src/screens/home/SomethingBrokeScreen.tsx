import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';

export function SomethingBrokeScreen() {
  return (
    <Screen>
      <NavigationBar title="Something broke?" />
    </Screen>
  );
}
