import {
  BadRequestException,
  PayloadTooLargeException,
  UnsupportedMediaTypeException,
} from '@nestjs/common';
import type { Request } from 'express';
import getRawBody, { type RawBodyError } from 'raw-body';

const MAX_BODY_SIZE = '10 MB';

export async function readJpegBody(request: Request): Promise<Buffer> {
  if (!request.is('image/jpeg')) {
    throw new UnsupportedMediaTypeException('Expected a body with Content-Type image/jpeg.');
  }
  try {
    return await getRawBody(request, {
      length: request.get('Content-Length'),
      limit: MAX_BODY_SIZE,
    });
  } catch (error) {
    // Discards the rest of the body, since some clients read the response only after sending it.
    request.resume();
    throw (error as RawBodyError).type === 'entity.too.large'
      ? new PayloadTooLargeException(`The body exceeds ${MAX_BODY_SIZE}.`)
      : new BadRequestException('The body is incomplete.');
  }
}
