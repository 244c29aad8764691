import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { CardSegment } from '../../components/Card';
import { DisclosureRow } from '../../components/DisclosureRow';
import { IconButton } from '../../components/IconButton';
import { LargeTitleBar } from '../../components/NavigationBar';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { GroupHeading } from '../../components/Section';
import { VirtualList } from '../../components/VirtualList';
import { useCanEdit } from '../../contexts/EntitlementContext';
import { TASK_GROUP_LABELS } from '../../domain/taskLabels';
import { useTabContentStyle } from '../../theme/layout';
import { ReadOnlyBanner } from '../plans/ReadOnlyBanner';
import { NoTasksView } from './NoTasksView';
import { TaskRow } from './TaskRow';
import { ToastSpacer } from './ToastSpacer';
import { usePrimaryTaskAction } from './usePrimaryTaskAction';
import { useTaskListItems, type TaskListItem } from './useTaskListItems';

export function MaintenanceScreen() {
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  const contentStyle = useTabContentStyle();
  const runPrimaryAction = usePrimaryTaskAction();
  const [isPausedExpanded, setIsPausedExpanded] = useState(false);
  const { items, ...list } = useTaskListItems(isPausedExpanded);
  const listRef = useRef<FlashListRef<TaskListItem>>(null);
  useScrollToTop(listRef);

  function renderItem({ item, index }: ListRenderItemInfo<TaskListItem>) {
    const isLastInCard = items?.[index + 1]?.type !== 'task';
    if (item.type === 'task') {
      return (
        <CardSegment isFirst={items?.[index - 1]?.type === 'heading'} isLast={isLastInCard}>
          <TaskRow task={item.task} onPrimaryAction={runPrimaryAction} />
        </CardSegment>
      );
    }
    return (
      <View className={index === 0 ? 'pt-0' : 'pt-4'}>
        {item.type === 'heading' ? (
          <GroupHeading
            title={TASK_GROUP_LABELS[item.key]}
            count={item.count}
            color={item.key === 'overdue' ? 'danger' : undefined}
            className="pb-2"
          />
        ) : (
          <CardSegment isFirst isLast={isLastInCard}>
            <DisclosureRow
              title="Paused"
              count={item.count}
              isExpanded={isPausedExpanded}
              onPress={() => setIsPausedExpanded(!isPausedExpanded)}
            />
          </CardSegment>
        )}
      </View>
    );
  }

  return (
    <Screen>
      <LargeTitleBar title="Maintenance">
        {canEdit && (
          <IconButton
            icon={Plus}
            variant="primary"
            label="Add a task"
            onPress={() => navigation.navigate('TaskEditor', {})}
          />
        )}
      </LargeTitleBar>
      <VirtualList
        ref={listRef}
        testID="task-list"
        data={items ?? []}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={renderItem}
        ListHeaderComponent={<ReadOnlyBanner className="pb-3.5" />}
        ListEmptyComponent={
          items ? <NoTasksView /> : <QueryFallback query={list} subject="your tasks" />
        }
        ListFooterComponent={ToastSpacer}
        onEndReached={list.loadNextPage}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
