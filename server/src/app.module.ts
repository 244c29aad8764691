import { Module } from '@nestjs/common';
import { ConfigModule, ConfigService } from '@nestjs/config';
import { minutes, ThrottlerModule } from '@nestjs/throttler';
import { HealthController } from './health/health.controller';
import { ReadingModule } from './reading/reading.module';
import { parseSettings, type Settings } from './settings';

@Module({
  imports: [
    ConfigModule.forRoot({ isGlobal: true, ignoreEnvFile: true, validate: parseSettings }),
    ThrottlerModule.forRootAsync({
      inject: [ConfigService],
      useFactory: (config: ConfigService<Settings, true>) => {
        const limit = config.get('RATE_LIMIT_PER_MINUTE', { infer: true });
        return {
          throttlers: [{ ttl: minutes(1), limit }],
          errorMessage: `This address exceeded the rate limit of ${limit} requests per minute.`,
        };
      },
    }),
    ReadingModule,
  ],
  controllers: [HealthController],
})
export class AppModule {}
