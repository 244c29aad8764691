import type { ReadingField, ReadingFieldName } from '../../contracts/reading';
import type { ReadingValues } from '../../src/domain/applyReading';

export const LABEL_VALUES: ReadingValues = {
  kind: 'appliance',
  title: 'Dishwasher',
  brand: 'Norvik',
  model: 'DW-450',
  serial: 'SN88213',
};

export const RECEIPT_VALUES: ReadingValues = {
  kind: 'receipt',
  title: 'Harbor Appliance',
  eventDate: '2025-01-18',
  cost: '725.46',
  contractorName: 'Harbor Appliance',
  contractorPhone: '555-0142',
};

export const INVOICE_VALUES: ReadingValues = {
  kind: 'repair',
  title: 'Drain pump replacement',
  eventDate: '2026-03-02',
  cost: '180.00',
  contractorName: 'Plumb Co',
  contractorPhone: '555-0100',
};

export const PAINT_LID_VALUES: ReadingValues = {
  kind: 'paint',
  title: 'Pure White',
  paintBrand: 'Southwick Paints',
  colorName: 'Pure White',
  colorCode: 'SW-7005',
  sheen: 'eggshell',
};

export function buildReadingFields(values: ReadingValues): ReadingField[] {
  return Object.entries(values).map(([field, value]) => ({
    field: field as ReadingFieldName,
    value,
    confidence: 0.9,
  }));
}
