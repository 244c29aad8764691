import { Controller, Get } from '@nestjs/common';

/** The server listens only after the models have loaded, so a response also means readiness. */
@Controller('health')
export class HealthController {
  @Get()
  getHealth() {
    return { status: 'ok' };
  }
}
