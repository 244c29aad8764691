import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { EmptyListView } from '../../components/EmptyListView';
import { QueryFallback } from '../../components/QueryFallback';
import { GroupHeading } from '../../components/Section';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../components/useAnnouncement';
import { VirtualList } from '../../components/VirtualList';
import { useCanEdit } from '../../contexts/EntitlementContext';
import type { ProblemMatch } from '../../domain/search/problemMatch';
import { useProblemSearch } from '../../hooks/useProblemSearch';
import { useBottomInset } from '../../theme/layout';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { ProblemCard } from './ProblemCard';

const NO_MATCH_TITLE = 'No matching record';

function NoMatchView({ searchText }: { searchText: string }) {
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  return (
    <EmptyListView
      icon={SearchX}
      title={NO_MATCH_TITLE}
      message="Try its name, its brand or the room it’s in."
      action={
        canEdit && {
          label: 'Add one',
          icon: Plus,
          onPress: () =>
            navigation.navigate('Draft', { origin: { type: 'title', title: searchText } }),
        }
      }
    />
  );
}

function BestMatchHeading({ corrections }: { corrections: string[] }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-2">
      <GroupHeading title="Best match" />
      {corrections.length > 0 && (
        <Typography variant="chip" color="text-secondary">
          Searched for “{corrections.join('”, “')}”
        </Typography>
      )}
    </View>
  );
}

export function ProblemResults({ searchText }: { searchText: string }) {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<ProblemMatch>>(null);
  const query = useProblemSearch(searchText);
  const { matches = [], corrections = [], hasMoreMatches } = query.data ?? {};
  const [bestMatch] = matches;

  useAnnouncement(query.data && (bestMatch ? `Best match: ${bestMatch.title}` : NO_MATCH_TITLE));
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  function openRecord(recordId: string) {
    Keyboard.dismiss();
    navigation.navigate('RecordDetail', { recordId });
  }

  return (
    <VirtualList
      ref={listRef}
      data={matches}
      keyExtractor={match => match.id}
      renderItem={({ item: match, index }) => (
        <View className="pb-3">
          {index === 0 && <BestMatchHeading corrections={corrections} />}
          {index === 1 && <GroupHeading title="Also matches" className="pb-2 pt-1" />}
          <ProblemCard
            match={match}
            isBestMatch={index === 0}
            onPress={() => openRecord(match.id)}
          />
        </View>
      )}
      ListEmptyComponent={
        query.data ? (
          <NoMatchView searchText={searchText} />
        ) : (
          <QueryFallback query={query} subject="your records" />
        )
      }
      ListFooterComponent={
        hasMoreMatches ? (
          <Typography variant="caption" color="text-secondary" className="py-2 text-center">
            These are the {matches.length} best matches. Add a room or a brand to narrow them.
          </Typography>
        ) : null
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottomInset }}
    />
  );
}
