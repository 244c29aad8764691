import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import { Button } from '../../components/Button';
import { Typography } from '../../components/Typography';
import { useCanEdit } from '../../contexts/EntitlementContext';
import { useToday } from '../../contexts/TodayContext';
import { getTaskStatus, type MaintenanceTask, type TaskStatus } from '../../domain/task';
import { formatDueDate, formatInterval } from '../../domain/taskLabels';
import { joinParts } from '../../domain/text';
import type { ColorName } from '../../theme/colors';
import { useIsStackedLayout } from '../../theme/layout';
import { getPrimaryActionLabel } from './usePrimaryTaskAction';

const STATUS_COLORS: Record<TaskStatus, ColorName> = {
  overdue: 'danger',
  dueSoon: 'warning',
  scheduled: 'text',
  paused: 'text-secondary',
};

interface TaskRowProps {
  task: MaintenanceTask;
  isRecordHidden?: boolean;
  onPrimaryAction: (task: MaintenanceTask) => void;
}

export function TaskRow({ task, isRecordHidden, onPrimaryAction }: TaskRowProps) {
  const navigation = useNavigation();
  const today = useToday();
  const canEdit = useCanEdit();
  const isStacked = useIsStackedLayout();
  const subtitle = joinParts([!isRecordHidden && task.recordTitle, formatInterval(task.interval)]);
  const statusText = task.isActive ? formatDueDate(task.nextDue, today) : 'Paused';
  const actionLabel = getPrimaryActionLabel(task);

  return (
    <View className={clsx(!isStacked && 'flex-row items-center')}>
      <Pressable
        role="button"
        aria-label={joinParts([task.title, subtitle, statusText], ', ')}
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        className={clsx('px-3.5 py-3 active:opacity-60', !isStacked && 'flex-1')}
      >
        <Typography variant="strong" numberOfLines={2}>
          {task.title}
        </Typography>
        <Typography variant="caption" color="text-secondary">
          {subtitle}
        </Typography>
        <Typography variant="label" color={STATUS_COLORS[getTaskStatus(task, today)]}>
          {statusText}
        </Typography>
      </Pressable>
      {canEdit && (
        <Button
          label={actionLabel}
          accessibilityLabel={`${actionLabel}, ${task.title}`}
          size="small"
          variant={task.isActive && task.nextDue <= today ? 'primary' : 'secondary'}
          onPress={() => onPrimaryAction(task)}
          className={isStacked ? 'mx-3.5 mb-3.5' : 'mr-3.5'}
        />
      )}
    </View>
  );
}
