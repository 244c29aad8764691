import type { CalendarDate } from '../../domain/calendarDate';
import { getWarrantyStatus, WARRANTY_STATUS_LABELS } from '../../domain/warranty';
import type { WarrantyCounts, WarrantySummary } from '../../domain/warrantySummary';

export type WarrantyListItem = { key: string } & (
  | { type: 'heading'; title: string; count: number }
  | { type: 'warranty'; warranty: WarrantySummary; isFirst: boolean; isLast: boolean }
  | { type: 'expiredToggle'; count: number }
);

function createRowItems(warranties: WarrantySummary[], startsCard: boolean): WarrantyListItem[] {
  return warranties.map((warranty, index) => ({
    key: warranty.id,
    type: 'warranty',
    warranty,
    isFirst: startsCard && index === 0,
    isLast: index === warranties.length - 1,
  }));
}

/** Returns the Expiring soon and Active groups. `warranties` can be only the first pages. */
export function createCurrentItems(
  warranties: WarrantySummary[],
  counts: WarrantyCounts,
  today: CalendarDate,
): WarrantyListItem[] {
  return (['expiringSoon', 'active'] as const).flatMap(status => {
    const group = warranties.filter(
      ({ warrantyExpires }) => getWarrantyStatus(warrantyExpires, today) === status,
    );
    if (group.length === 0) return [];
    return [
      {
        key: status,
        type: 'heading',
        title: WARRANTY_STATUS_LABELS[status],
        count: counts[status],
      },
      ...createRowItems(group, true),
    ];
  });
}

/** Returns the Expired toggle, followed in the same card by `visibleWarranties`. */
export function createExpiredItems(
  visibleWarranties: WarrantySummary[],
  count: number,
): WarrantyListItem[] {
  if (count === 0) return [];
  return [
    { key: 'expired', type: 'expiredToggle', count },
    ...createRowItems(visibleWarranties, false),
  ];
}
