import { z } from 'zod';
import type { FileStore } from '../../FileStore';

const trialRecordSchema = z.object({ purchaseTime: z.number(), endTime: z.number() });

/** Records that the purchase made at `purchaseTime` began with a trial, which Google Play omits. */
export type TrialRecord = z.infer<typeof trialRecordSchema>;

function getTrialRecordPath(fileStore: FileStore): string {
  return `${fileStore.documentsDirectory}/trial.json`;
}

/** Returns null when the file is missing or invalid. The trial then counts as a paid period. */
export async function readTrialRecord(fileStore: FileStore): Promise<TrialRecord | null> {
  try {
    const json = await fileStore.readText(getTrialRecordPath(fileStore));
    return trialRecordSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Never rejects: editing rights do not depend on the record, so it must not fail a purchase. */
export function writeTrialRecord(fileStore: FileStore, trial: TrialRecord): Promise<void> {
  return fileStore
    .writeText(getTrialRecordPath(fileStore), JSON.stringify(trial))
    .catch(() => undefined);
}
