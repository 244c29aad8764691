export interface ShareRequest {
  /** Files inside the cache directory. May be empty when `message` is given. */
  paths: string[];
  mimeType: 'image/jpeg' | 'application/zip';
  subject?: string;
  message?: string;
}

export interface ShareSheet {
  /** `shared` means that the user chose a target, not that the target has finished copying. */
  shareFiles(request: ShareRequest): Promise<'shared' | 'cancelled'>;
}
