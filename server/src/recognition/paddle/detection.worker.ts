import { DetectionService, Image } from 'paddleocr';
import type { RgbImage } from '../RgbImage';
import { loadModel } from './models';
import type { Quad } from './quads';

async function createHandler() {
  const { runtime, session } = await loadModel('ch_PP-OCRv4_det_infer.onnx');
  const detector = new DetectionService(runtime, session, {
    channelOrder: 'bgr',
    limitType: 'resize_long',
    maxSideLength: 1024,
    // A line on curled paper fills its box poorly, and scores low.
    boxScoreThreshold: 0.35,
    unclipRatio: 1.6,
    dilationKernelSize: 2,
  });

  return async function detectLines({ width, height, data }: RgbImage): Promise<Quad[]> {
    const boxes = await detector.run(new Image(width, height, 3, data));
    return boxes.flatMap(({ points }) => (points ? [points] : []));
  };
}

// Piscina sends tasks to a worker once its default export resolves.
export default createHandler();
