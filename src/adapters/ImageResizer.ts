export interface ResizeOptions {
  /** In pixels. A smaller image is not enlarged. */
  maxEdgeLength: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
  /** Clockwise, applied after the EXIF orientation. */
  rotationDegrees: 0 | 90;
}

export interface ResizedImage {
  /** A temporary file, which the caller moves or deletes. */
  path: string;
  width: number;
  height: number;
}

export interface ImageResizer {
  /** Writes an upright JPEG without metadata. Rejects when `sourcePath` cannot be decoded. */
  resizeImage(sourcePath: string, options: ResizeOptions): Promise<ResizedImage>;
}
