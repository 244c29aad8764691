import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';

export function CategoriesScreen() {
  return (
    <Screen>
      <NavigationBar title="Rooms and tags" />
    </Screen>
  );
}
