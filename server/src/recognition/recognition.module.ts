import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import type { Settings } from '../settings';
import { PaddleTextRecognizer } from './paddle/PaddleTextRecognizer';
import { TEXT_RECOGNIZER } from './TextRecognizer';

@Module({
  providers: [
    {
      provide: TEXT_RECOGNIZER,
      inject: [ConfigService],
      useFactory: (config: ConfigService<Settings, true>) =>
        new PaddleTextRecognizer(config.get('RECOGNITION_THREADS')),
    },
  ],
  exports: [TEXT_RECOGNIZER],
})
export class RecognitionModule {}
