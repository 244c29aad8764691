import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';

export function TermsScreen() {
  return (
    <Screen>
      <NavigationBar title="Terms" />
    </Screen>
  );
}
