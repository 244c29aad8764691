import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { LargeTitleBar } from '../../components/NavigationBar';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { useHomeCounts } from '../../hooks/useHomeCounts';
import { useRecentRecords } from '../../hooks/useRecentRecords';
import { useTabContentStyle } from '../../theme/layout';
import { AddRecordButton } from '../capture/AddRecordButton';
import { ReadOnlyBanner } from '../plans/ReadOnlyBanner';
import { EmptyHomeView } from './EmptyHomeView';
import { HomeCountTiles } from './HomeCountTiles';
import { RecentRecords } from './RecentRecords';
import { SomethingBrokePanel } from './SomethingBrokePanel';

function HomeSummary() {
  const counts = useHomeCounts();
  const recentRecords = useRecentRecords();
  if (!counts.data || !recentRecords.data) {
    const query = {
      isError: counts.isError || recentRecords.isError,
      refetch: () => Promise.all([counts.refetch(), recentRecords.refetch()]),
    };
    return <QueryFallback query={query} subject="your home" />;
  }
  return (
    <>
      <HomeCountTiles {...counts.data} />
      {recentRecords.data.length > 0 ? (
        <RecentRecords records={recentRecords.data} />
      ) : (
        <EmptyHomeView />
      )}
    </>
  );
}

export function HomeScreen() {
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  return (
    <Screen>
      <LargeTitleBar title="Home">
        <AddRecordButton />
      </LargeTitleBar>
      <ScrollView ref={scrollViewRef} contentContainerStyle={useTabContentStyle()}>
        <View className="gap-3">
          <ReadOnlyBanner />
          <SomethingBrokePanel />
          <HomeSummary />
        </View>
      </ScrollView>
    </Screen>
  );
}
