export const BYTES_PER_MEGABYTE = 1_000_000;

/** Rounds up, to "1 MB" or "2.4 GB", in the decimal units of a phone's storage settings. */
export function formatByteCount(byteCount: number): string {
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  return megabytes < 1000 ? `${megabytes} MB` : `${Math.ceil(megabytes / 100) / 10} GB`;
}
