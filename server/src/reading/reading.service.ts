import { Inject, Injectable } from '@nestjs/common';
import type { ReadingField } from '../../../contracts/reading';
import { extractFields } from '../extraction/extractFields';
import { TEXT_RECOGNIZER, type TextRecognizer } from '../recognition/TextRecognizer';
import { BoundedQueue } from './BoundedQueue';
import { decodeJpeg, validateJpegHeader } from './decodeJpeg';
import { filterFields } from './filterFields';

@Injectable()
export class ReadingService {
  constructor(
    @Inject(TEXT_RECOGNIZER) private readonly recognizer: TextRecognizer,
    private readonly queue: BoundedQueue,
  ) {}

  async readFields(jpeg: Buffer, locale: string, signal: AbortSignal): Promise<ReadingField[]> {
    await validateJpegHeader(jpeg);
    const recognizePhoto = async () => this.recognizer.recognizeText(await decodeJpeg(jpeg));
    const lines = await this.queue.runTask(recognizePhoto, signal);
    return filterFields(extractFields(lines, { locale, now: new Date() }));
  }
}
