import type { ReadingEndpoint } from '../ReadingEndpoint';
import { toFileUri } from './fileUri';

/** scripts/inlineReadingUrl.js replaces `process.env.READING_URL` in release bundles. */
declare const process: { env: { READING_URL?: string } };

export const nativeReadingEndpoint: ReadingEndpoint = {
  baseUrl: process.env.READING_URL ?? null,
  // React Native's networking module reads a `{ uri }` body from disk.
  createRequestBody: async path => ({ uri: toFileUri(path) }),
};
