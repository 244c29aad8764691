import type { CalendarDate } from './calendarDate';
import type { HomeRecord } from './record';
import { getSortKey } from './text';

export interface Contractor {
  name: string | null;
  phone: string | null;
}

export interface KnownContractor extends Contractor {
  name: string;
}

export interface LastContractor extends Contractor {
  serviceDate: CalendarDate | null;
}

type ContractorFields = Pick<HomeRecord, 'contractorName' | 'contractorPhone' | 'eventDate'>;

/**
 * Returns the contractor of the first of `serviceEntries` (latest first) that has one, else the
 * contractor of `record`. The name and the phone always come from the same entry.
 */
export function getLastContractor(
  record: ContractorFields,
  serviceEntries: ContractorFields[],
): LastContractor | null {
  const entry = [...serviceEntries, record].find(
    ({ contractorName, contractorPhone }) => contractorName !== null || contractorPhone !== null,
  );
  return entry
    ? { name: entry.contractorName, phone: entry.contractorPhone, serviceDate: entry.eventDate }
    : null;
}

const MAX_SUGGESTION_COUNT = 3;

/** Returns the first `contractors` whose names contain `typedName` and that would add something to it. */
export function suggestContractors(
  contractors: KnownContractor[],
  typedName: string,
): KnownContractor[] {
  const typedKey = getSortKey(typedName);
  return contractors
    .filter(
      ({ name, phone }) =>
        getSortKey(name).includes(typedKey) && (phone !== null || name !== typedName),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
