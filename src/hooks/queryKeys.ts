import type { WarrantyGroup } from '../database/warranties';
import type { CalendarDate } from '../domain/calendarDate';
import type { CategoryType } from '../domain/category';
import type { RecordListOptions } from '../domain/record';

/** Every write invalidates all keys that start with `database`. */
export const queryKeys = {
  database: ['database'],
  settings: ['database', 'settings'],
  recordCount: ['database', 'recordCount'],
  contractors: ['database', 'contractors'],
  recordList: (options: RecordListOptions) => ['database', 'recordList', options],
  recordDetail: (recordId: string) => ['database', 'recordDetail', recordId],
  recordSummary: (recordId: string | null) => ['database', 'recordSummary', recordId],
  categories: (type: CategoryType) => ['database', 'categories', type],
  warrantyList: (group: WarrantyGroup, today: CalendarDate) => [
    'database',
    'warrantyList',
    group,
    today,
  ],
  warrantyCounts: (today: CalendarDate) => ['database', 'warrantyCounts', today],
  homeCounts: (today: CalendarDate) => ['database', 'homeCounts', today],
  recentRecords: ['database', 'recentRecords'],
  problemSearch: (searchText: string) => ['database', 'problemSearch', searchText],
  taskList: (isActive: boolean) => ['database', 'taskList', isActive],
  taskCounts: (today: CalendarDate) => ['database', 'taskCounts', today],
  taskDetail: (taskId: string | undefined) => ['database', 'taskDetail', taskId],
  recordTasks: (recordId: string) => ['database', 'recordTasks', recordId],
  reminders: ['database', 'reminders'],
  categoryUsage: (type: CategoryType) => ['database', 'categoryUsage', type],
  exportSummary: ['database', 'exportSummary'],

  products: ['products'],
  startup: ['startup'],
  recoveredDraft: ['recoveredDraft'],
  initialDraft: (routeKey: string) => ['initialDraft', routeKey],
};
