export interface ReadingEndpoint {
  /** The reading server's base URL, or null when the build has none. */
  readonly baseUrl: string | null;
  /** Returns the request body that makes this runtime's HTTP stack send the bytes at `path`. */
  createRequestBody(path: string): Promise<{ uri: string } | ArrayBuffer>;
}
