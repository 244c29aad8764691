import {
  BadRequestException,
  Controller,
  Header,
  HttpCode,
  HttpStatus,
  Post,
  Req,
  Res,
  UseGuards,
} from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import type { Request, Response } from 'express';
import { READING_PATH, type ReadingResponse } from '../../../contracts/reading';
import { ReadingService } from './reading.service';
import { readJpegBody } from './readJpegBody';

function createDisconnectSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  // Nest logs every error other than an HttpException, and a disconnect is not a server fault.
  response.once('close', () => controller.abort(new BadRequestException('Client disconnected.')));
  return controller.signal;
}

@Controller(READING_PATH)
@UseGuards(ThrottlerGuard)
export class ReadingController {
  constructor(private readonly readingService: ReadingService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @Header('Cache-Control', 'no-store')
  async readPhoto(
    @Req() request: Request,
    @Res({ passthrough: true }) response: Response,
  ): Promise<ReadingResponse> {
    const signal = createDisconnectSignal(response);
    const jpeg = await readJpegBody(request);
    const [locale = ''] = request.acceptsLanguages();
    return { fields: await this.readingService.readFields(jpeg, locale, signal) };
  }
}
