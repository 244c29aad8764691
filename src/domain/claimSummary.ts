import { formatDate } from './calendarDate';
import { formatCost } from './currency';
import type { RecordDetail, ServiceEntry } from './record';
import { listRecordFacts } from './recordFacts';
import { joinParts } from './text';

function formatServiceEntry({
  eventDate,
  title,
  contractorName,
  costCents,
  currency,
}: ServiceEntry) {
  const cost = costCents !== null && formatCost(costCents, currency);
  const description = joinParts([title, contractorName, cost], ', ');
  return `- ${joinParts([eventDate && formatDate(eventDate), description], ': ')}`;
}

/** Formats the plain text that accompanies a warranty claim. Empty fields and private notes are omitted. */
export function formatClaimSummary(record: RecordDetail): string {
  const parentLine = record.parentTitle && `Repair of: ${record.parentTitle}`;
  const factLines = listRecordFacts(record).map(({ label, value }) => `${label}: ${value}`);
  const warrantyLine =
    record.warrantyExpires && `Warranty ends: ${formatDate(record.warrantyExpires)}`;
  const historyLines = record.serviceEntries.map(formatServiceEntry);
  return joinParts(
    [
      record.title,
      parentLine,
      ...factLines,
      warrantyLine,
      historyLines.length > 0 && '\nService history',
      ...historyLines,
    ],
    '\n',
  );
}
