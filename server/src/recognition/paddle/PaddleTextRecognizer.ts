import type { OnApplicationShutdown, OnModuleInit } from '@nestjs/common';
import { openImage, renderImage, type RgbImage } from '../RgbImage';
import type { TextLine, TextRecognizer } from '../TextRecognizer';
import type { DecodedText } from './ctcDecoder';
import { findUprightRotation } from './findUprightRotation';
import { findZoomRegion } from './findZoomRegion';
import { getLevelBounds, getSkewAngle, isVertical, type Quad } from './quads';
import { skipFinePrint } from './skipFinePrint';
import { WorkerPools } from './WorkerPools';

const MIN_LINE_CONFIDENCE = 0.5;

/** Recognizes text with PaddlePaddle's PP-OCRv4 models. */
export class PaddleTextRecognizer implements TextRecognizer, OnModuleInit, OnApplicationShutdown {
  private readonly workers: WorkerPools;

  constructor(recognitionThreadCount: number) {
    this.workers = new WorkerPools(recognitionThreadCount);
  }

  onModuleInit(): Promise<void> {
    return this.workers.waitUntilReady();
  }

  onApplicationShutdown(): Promise<void> {
    return this.workers.closePools();
  }

  async recognizeText(photo: RgbImage): Promise<TextLine[]> {
    const { image, quads } = await this.detectUprightLines(photo);
    const skewAngle = getSkewAngle(quads);
    const lines = await Promise.all(
      quads.map(async quad => ({
        ...(await this.recognizeLine(image, quad)),
        ...getLevelBounds(quad, skewAngle),
      })),
    );
    return lines.filter(({ confidence }) => confidence >= MIN_LINE_CONFIDENCE);
  }

  /** Detects a second time when the text is turned or small, since the detector merges such lines. */
  private async detectUprightLines(photo: RgbImage) {
    const quads = skipFinePrint(await this.workers.detectLines(photo));
    const rotation = await findUprightRotation(quads, (quad, isFlipped) =>
      this.workers.recognizeLine(photo, quad, isFlipped),
    );
    const region = findZoomRegion(photo, quads);
    if (rotation === 0 && !region) return { image: photo, quads };

    const pipeline = region ? openImage(photo).extract(region) : openImage(photo);
    const image = await renderImage(pipeline.rotate(rotation));
    return { image, quads: skipFinePrint(await this.workers.detectLines(image)) };
  }

  /** A vertical line in an upright image can read upward or downward. */
  private async recognizeLine(image: RgbImage, quad: Quad): Promise<DecodedText> {
    const result = await this.workers.recognizeLine(image, quad, false);
    if (!isVertical(quad)) return result;
    const flippedResult = await this.workers.recognizeLine(image, quad, true);
    return flippedResult.confidence > result.confidence ? flippedResult : result;
  }
}
