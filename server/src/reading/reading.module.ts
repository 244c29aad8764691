import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { RecognitionModule } from '../recognition/recognition.module';
import type { Settings } from '../settings';
import { BoundedQueue } from './BoundedQueue';
import { ReadingController } from './reading.controller';
import { ReadingService } from './reading.service';

/** One photo is in detection while another is in recognition. */
const CONCURRENT_PHOTO_COUNT = 2;

@Module({
  imports: [RecognitionModule],
  controllers: [ReadingController],
  providers: [
    ReadingService,
    {
      provide: BoundedQueue,
      inject: [ConfigService],
      useFactory: (config: ConfigService<Settings, true>) =>
        new BoundedQueue({
          capacity: config.get('QUEUE_CAPACITY'),
          concurrency: CONCURRENT_PHOTO_COUNT,
        }),
    },
  ],
})
export class ReadingModule {}
