import type { ProgressOptions } from '../../adapters/Archiver';
import { splitIntoBatches } from '../../domain/batches';

const CONCURRENT_OPERATION_COUNT = 16;

/** Also the cancellation point: throws once `signal` is aborted. */
export function reportProgress({ onProgress, signal }: ProgressOptions, fraction: number): void {
  if (signal?.aborted) throw new Error(`Operation aborted at fraction ${fraction}`);
  onProgress?.(fraction);
}

/** Returns the options of a step that covers the fractions from `start` to `end` of the whole. */
export function scaleProgress(
  { onProgress, signal }: ProgressOptions,
  start: number,
  end: number,
): ProgressOptions {
  return { signal, onProgress: fraction => onProgress?.(start + fraction * (end - start)) };
}

/** Runs `operation` on several items at a time. When it rejects, no operation is still running. */
export async function processConcurrently<Item>(
  items: Item[],
  operation: (item: Item) => Promise<void>,
  options: ProgressOptions,
): Promise<void> {
  const batches = splitIntoBatches(items, CONCURRENT_OPERATION_COUNT);
  for (const [index, batch] of batches.entries()) {
    reportProgress(options, index / batches.length);
    const results = await Promise.allSettled(batch.map(operation));
    const failure = results.find(result => result.status === 'rejected');
    if (failure) throw failure.reason;
  }
}
