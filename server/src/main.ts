import { Logger } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppModule } from './app.module';
import type { Settings } from './settings';

async function startServer() {
  // The reading route reads its own body, after the rate limit has admitted the request.
  const app = await NestFactory.create<NestExpressApplication>(AppModule, { bodyParser: false });
  const config = app.get<ConfigService<Settings, true>>(ConfigService);

  app.disable('x-powered-by');
  app.set('trust proxy', config.get('TRUST_PROXY'));
  app.enableCors({ origin: config.get('CORS_ORIGINS'), methods: ['GET', 'POST'] });
  app.enableShutdownHooks();

  await app.listen(config.get('PORT'), config.get<string>('HOST'));
  Logger.log(`Reading server ready: ${await app.getUrl()}`);
}

void startServer();
