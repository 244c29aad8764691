import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../components/Card';
import { QueryFallback } from '../../components/QueryFallback';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import { VirtualList } from '../../components/VirtualList';
import { useCanEdit } from '../../contexts/EntitlementContext';
import { useToast } from '../../contexts/ToastContext';
import type { MaintenanceTask } from '../../domain/task';
import { useTaskCompletions } from '../../hooks/useTaskQueries';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { CompletionRow } from './CompletionRow';
import { CompletionSheet } from './CompletionSheet';
import { ToastSpacer } from './ToastSpacer';

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});

interface TaskHistoryListProps {
  task: MaintenanceTask;
  /** Scrolls with the list, above the History heading. */
  header: ReactNode;
}

export function TaskHistoryList({ task, header }: TaskHistoryListProps) {
  const canEdit = useCanEdit();
  const { hideToast } = useToast();
  const query = useTaskCompletions(task.id);
  const completions = query.data ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [unsavedNote, setUnsavedNote] = useState('');

  function openSheet() {
    hideToast();
    setIsSheetOpen(true);
  }

  function closeSheet(note: string) {
    setUnsavedNote(note);
    setIsSheetOpen(false);
  }

  return (
    <>
      <VirtualList
        testID="task-history"
        data={completions}
        keyExtractor={completion => completion.id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === completions.length - 1}>
            <CompletionRow completion={item} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View className="gap-3.5">
            {header}
            <Section
              title="History"
              action={canEdit && { label: 'Add with date or note', onPress: openSheet }}
            />
          </View>
        }
        ListEmptyComponent={
          query.data ? (
            <Typography variant="caption" color="text-secondary">
              Each time it’s marked done, the date is kept here.
            </Typography>
          ) : (
            <QueryFallback query={query} subject="its history" />
          )
        }
        ListFooterComponent={ToastSpacer}
        onEndReached={query.loadNextPage}
        contentContainerStyle={styles.content}
      />
      {isSheetOpen && (
        <CompletionSheet task={task} initialNote={unsavedNote} onClose={closeSheet} />
      )}
    </>
  );
}
