import type { ReadingEndpoint } from '../../../src/adapters/ReadingEndpoint';
import type { MemoryFileStore } from '../../adapters/memoryFileStore';

const READING_SERVER_PORT = 8787;

export function createPreviewReadingEndpoint(fileStore: MemoryFileStore): ReadingEndpoint {
  return {
    baseUrl: `http://${location.hostname}:${READING_SERVER_PORT}`,
    createRequestBody: async path => fileStore.readBytes(path).slice().buffer,
  };
}
