import { Image } from 'paddleocr';
import type { LineCrop } from './cropLine';
import { createCtcDecoder, type DecodedText } from './ctcDecoder';
import { loadAlphabet, loadModel } from './models';
import { LINE_HEIGHT } from './quads';

export interface RecognitionTask extends LineCrop {
  isFlipped: boolean;
}

/** Returns a level strip. `cropRotated` turns a vertical line counterclockwise. */
function rectifyLine({ image, quad, isFlipped }: RecognitionTask): Image {
  const strip = new Image(image.width, image.height, 3, image.data)
    .cropRotated(quad)
    .resize({ height: LINE_HEIGHT });
  return isFlipped ? strip.rotate180() : strip;
}

/**
 * Runs the model directly, because paddleocr's `RecognitionService` does not expose the class
 * probabilities from which `createCtcDecoder` restores spaces.
 */
async function createHandler() {
  const { runtime, session } = await loadModel('ch_PP-OCRv4_rec_infer.onnx');
  const decodeText = createCtcDecoder(loadAlphabet());

  return async function recognizeLine(task: RecognitionTask): Promise<DecodedText> {
    const strip = rectifyLine(task);
    // Maps each byte to the range from -1 to 1.
    const pixels = strip.tensor({
      mean_values: [127.5, 127.5, 127.5],
      norm_values: [1 / 127.5, 1 / 127.5, 1 / 127.5],
      channel_order: 'bgr',
    });
    const outputs = await session.run({
      x: new runtime.Tensor('float32', pixels, [1, 3, strip.height, strip.width]),
    });
    return decodeText(Object.values(outputs)[0]?.data as Float32Array);
  };
}

// Piscina sends tasks to a worker once its default export resolves.
export default createHandler();
