import Piscina from 'piscina';
import type { RgbImage } from '../RgbImage';
import { cropLine } from './cropLine';
import type { DecodedText } from './ctcDecoder';
import type { Quad } from './quads';
import type { RecognitionTask } from './recognition.worker';

const BLANK_IMAGE: RgbImage = { width: 320, height: 32, data: new Uint8Array(320 * 32 * 3) };
const BLANK_QUAD: Quad = [
  { x: 0, y: 0 },
  { x: 31, y: 0 },
  { x: 31, y: 31 },
  { x: 0, y: 31 },
];

function createPool<Task, Result>(workerPath: string, threadCount: number) {
  return new Piscina<Task, Result>({
    filename: require.resolve(workerPath),
    minThreads: threadCount,
    maxThreads: threadCount,
    // A worker that blocks in Atomics.wait between tasks cannot run the finalizers of its tensors.
    atomics: 'disabled',
  });
}

/**
 * Runs the models off the event loop. One thread detects, so that the large detection buffers exist
 * once, and several threads recognize lines concurrently.
 */
export class WorkerPools {
  private readonly detectionPool: Piscina<RgbImage, Quad[]>;
  private readonly recognitionPool: Piscina<RecognitionTask, DecodedText>;

  constructor(recognitionThreadCount: number) {
    // Only the main thread can change the environment that the workers' native code reads.
    process.env.ORT_DISABLE_TELEMETRY = '1';
    this.detectionPool = createPool('./detection.worker', 1);
    this.recognitionPool = createPool('./recognition.worker', recognitionThreadCount);
  }

  /** Rejects if either model cannot load or run. */
  async waitUntilReady(): Promise<void> {
    await Promise.all([
      this.detectLines(BLANK_IMAGE),
      this.recognizeLine(BLANK_IMAGE, BLANK_QUAD, false),
    ]);
  }

  detectLines(image: RgbImage): Promise<Quad[]> {
    return this.detectionPool.run(image);
  }

  /** Reads rightward or downward, or in the opposite direction when `isFlipped` is true. */
  async recognizeLine(image: RgbImage, quad: Quad, isFlipped: boolean): Promise<DecodedText> {
    return this.recognitionPool.run({ ...(await cropLine(image, quad)), isFlipped });
  }

  async closePools(): Promise<void> {
    await this.detectionPool.close();
    await this.recognitionPool.close();
  }
}
