import { formatDate } from './calendarDate';
import { formatCost } from './currency';
import type { RecordDetail } from './record';
import { EVENT_DATE_LABELS, SHEEN_LABELS } from './recordLabels';

export interface RecordFact {
  label: string;
  value: string;
  isIdentifier?: boolean;
}

/** Returns the record's non-empty product and purchase fields, formatted for display. */
export function listRecordFacts(record: RecordDetail): RecordFact[] {
  const { paint, eventDate, costCents } = record;
  const candidates = [
    { label: 'Brand', value: paint ? paint.paintBrand : record.brand },
    { label: 'Color', value: paint?.colorName },
    { label: 'Color code', value: paint?.colorCode, isIdentifier: true },
    { label: 'Sheen', value: paint && SHEEN_LABELS[paint.sheen] },
    { label: 'Model', value: record.model, isIdentifier: true },
    { label: 'Serial', value: record.serial, isIdentifier: true },
    { label: EVENT_DATE_LABELS[record.kind].detail, value: eventDate && formatDate(eventDate) },
    { label: 'Cost', value: costCents === null ? null : formatCost(costCents, record.currency) },
  ];
  return candidates.flatMap(({ value, ...fact }) => (value ? [{ ...fact, value }] : []));
}
