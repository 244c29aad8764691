import { formatCost } from './currency';
import type { RecordKind, RecordSummary, Sheen } from './record';
import { joinParts } from './text';

export const KIND_LABELS: Record<RecordKind, string> = {
  appliance: 'Appliance',
  repair: 'Repair',
  paint: 'Paint',
  receipt: 'Receipt',
  other: 'Other',
};

export const SHEEN_LABELS: Record<Sheen, string> = {
  flat: 'Flat',
  matte: 'Matte',
  eggshell: 'Eggshell',
  satin: 'Satin',
  'semi-gloss': 'Semi-gloss',
  gloss: 'Gloss',
  other: 'Other',
};

export const EVENT_DATE_LABELS: Record<RecordKind, { editor: string; detail: string }> = {
  appliance: { editor: 'Purchase date', detail: 'Purchased' },
  repair: { editor: 'Service date', detail: 'Serviced' },
  paint: { editor: 'Date painted', detail: 'Painted' },
  receipt: { editor: 'Purchase date', detail: 'Purchased' },
  other: { editor: 'Date', detail: 'Date' },
};

function formatKeyFact(record: RecordSummary): string {
  const product = joinParts([record.brand, record.model], ' ');
  const cost = record.costCents === null ? '' : formatCost(record.costCents, record.currency);
  switch (record.kind) {
    case 'paint':
      return joinParts([record.colorName, record.sheen !== 'other' && record.sheen], ', ');
    case 'repair':
      return record.contractorName ?? cost;
    case 'receipt':
      return cost || product;
    case 'appliance':
    case 'other':
      return product;
  }
}

/** Formats the second line of a list row, such as "Kitchen · Norvik DW-450". */
export function formatRecordSubtitle(record: RecordSummary): string {
  return joinParts([record.roomName, formatKeyFact(record)]) || KIND_LABELS[record.kind];
}
