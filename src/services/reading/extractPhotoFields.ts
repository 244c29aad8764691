import axios from 'axios';
import { READING_PATH, readingResponseSchema, type ReadingField } from '../../../contracts/reading';
import type { Dependencies } from '../../adapters/Adapters';
import { getSettings } from '../../database/settings';
import type { Photo } from '../../domain/photo';
import { assertCanEdit } from '../editingRights';
import { resolveDocumentPath } from '../files/paths';

const TIMEOUT_MS = 30_000;

type ReadingDependencies = Pick<
  Dependencies,
  'database' | 'clock' | 'fileStore' | 'locale' | 'readingEndpoint'
>;

interface ReadingRequest {
  photo: Photo;
  /** The photos that the user agreed to send. The `aiAlwaysAllow` setting covers every photo. */
  consentedPhotoIds: string[];
  signal: AbortSignal;
}

async function postPhoto(
  { fileStore, locale, readingEndpoint }: ReadingDependencies,
  photo: Photo,
  signal: AbortSignal,
): Promise<unknown> {
  if (readingEndpoint.baseUrl === null) throw new Error('readingEndpoint.baseUrl is null');
  const path = resolveDocumentPath(fileStore, photo.filePath);
  const response = await axios.post(READING_PATH, await readingEndpoint.createRequestBody(path), {
    baseURL: readingEndpoint.baseUrl,
    headers: { 'Content-Type': 'image/jpeg', 'Accept-Language': locale.getLanguageTag() },
    // The default transform would serialize the phone's `{ uri }` body as JSON.
    transformRequest: (body: unknown) => body,
    signal,
  });
  return response.data;
}

/**
 * Sends the resized file of `photo` to the reading server and returns the validated fields. Rejects
 * without editing rights or consent, after `TIMEOUT_MS`, and when `signal` aborts.
 */
export async function extractPhotoFields(
  dependencies: ReadingDependencies,
  { photo, consentedPhotoIds, signal }: ReadingRequest,
): Promise<ReadingField[]> {
  await assertCanEdit(dependencies);
  const { aiAlwaysAllow } = await getSettings(dependencies.database);
  if (!aiAlwaysAllow && !consentedPhotoIds.includes(photo.id)) {
    throw new Error(`consentedPhotoIds lacks photo id "${photo.id}", and aiAlwaysAllow is false`);
  }

  // On iOS, the `timeout` option of axios limits only the time without network activity.
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);
  if (signal.aborted) abortRequest();
  try {
    const body = await postPhoto(dependencies, photo, controller.signal);
    return readingResponseSchema.parse(body).fields;
  } finally {
    clearTimeout(timer);
  }
}
