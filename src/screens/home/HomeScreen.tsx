import { ScrollView, View } from 'react-native';
import { LargeTitleBar } from '../../components/NavigationBar';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { useHomeCounts } from '../../hooks/useHomeCounts';
import { useTabContentStyle } from '../../theme/layout';
import { AddRecordButton } from '../capture/AddRecordButton';
import { ReadOnlyBanner } from '../plans/ReadOnlyBanner';
import { HomeCountTiles } from './HomeCountTiles';

export function HomeScreen() {
  const counts = useHomeCounts();
  return (
    <Screen>
      <LargeTitleBar title="Home">
        <AddRecordButton />
      </LargeTitleBar>
      <ScrollView contentContainerStyle={useTabContentStyle()}>
        <View className="gap-3.5">
          <ReadOnlyBanner />
          {counts.data ? (
            <HomeCountTiles {...counts.data} />
          ) : (
            <QueryFallback query={counts} subject="your home" />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}
