import type { Dependencies } from '../adapters/Adapters';
import { getCachedEntitlement } from '../database/entitlement';
import { getReadOnlyReason, type ReadOnlyReason } from '../domain/entitlement';
import { UserFacingError } from '../domain/errors';

export class ReadOnlyError extends UserFacingError {
  constructor(reason: ReadOnlyReason) {
    super(
      `Editing is not allowed: readOnlyReason is "${reason}"`,
      'Adding and editing need a plan. Nothing was changed.',
    );
  }
}

/** Every service that creates, edits or deletes calls this first. */
export async function assertCanEdit({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): Promise<void> {
  const reason = getReadOnlyReason(await getCachedEntitlement(database), clock.getCurrentTime());
  if (reason) throw new ReadOnlyError(reason);
}
