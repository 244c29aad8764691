import { v4 as createUuid } from 'uuid';
import type { ImageResizer, ResizedImage, ResizeOptions } from '../../../src/adapters/ImageResizer';
import type { MemoryFileStore } from '../../adapters/memoryFileStore';
import { simulateStorageCondition } from './browserStorage';

async function writeJpeg(
  fileStore: MemoryFileStore,
  image: ImageBitmap | HTMLImageElement,
  { maxEdgeLength, quality, rotationDegrees }: ResizeOptions,
): Promise<ResizedImage> {
  const scale = Math.min(1, maxEdgeLength / Math.max(image.width, image.height));
  const scaledWidth = Math.max(1, Math.round(image.width * scale));
  const scaledHeight = Math.max(1, Math.round(image.height * scale));
  const [width, height] =
    rotationDegrees === 0 ? [scaledWidth, scaledHeight] : [scaledHeight, scaledWidth];

  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.translate(width / 2, height / 2);
  context.rotate((rotationDegrees * Math.PI) / 180);
  context.drawImage(image, -scaledWidth / 2, -scaledHeight / 2, scaledWidth, scaledHeight);

  // toBlob waits for idle time, which can take seconds while the page loads.
  const jpeg = await fetch(canvas.toDataURL('image/jpeg', quality));
  const path = `${fileStore.cacheDirectory}/${createUuid()}.jpg`;
  fileStore.writeBytes(path, new Uint8Array(await jpeg.arrayBuffer()));
  return { path, width, height };
}

export function createCanvasImageResizer(fileStore: MemoryFileStore): ImageResizer {
  return {
    async resizeImage(sourcePath, options) {
      await simulateStorageCondition();
      return writeJpeg(
        fileStore,
        await createImageBitmap(new Blob([fileStore.readBytes(sourcePath)])),
        options,
      );
    },
  };
}

/** Renders `svg` to a temporary JPEG and returns its path. */
export async function renderSvg(fileStore: MemoryFileStore, svg: string): Promise<string> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  return (
    await writeJpeg(fileStore, image, {
      maxEdgeLength: Infinity,
      quality: 0.95,
      rotationDegrees: 0,
    })
  ).path;
}
